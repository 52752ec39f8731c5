import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/ui/Gradient';
import { SaduBand } from '@/components/ui/SaduBand';
import { Towers } from '@/components/ui/Towers';
import { GUTTER, OVERLAY_COLORS, RADII, SPACING } from '@/constants/design-tokens';

interface DuskPanelProps {
  children: ReactNode;
}

/** The top of Home: the dusk sky, the Towers and a Sadu band, behind its children. */
export function DuskPanel({ children }: DuskPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingTop: insets.top + SPACING.sm }]}>
      <Gradient name="dusk" locations={[0, 0.55, 0.9, 1]} />
      <Towers height={124} color={OVERLAY_COLORS.text} style={styles.towers} />
      <SaduBand color={OVERLAY_COLORS.text} style={styles.band} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: 28,
    borderBottomStartRadius: RADII.sheet,
    borderBottomEndRadius: RADII.sheet,
    overflow: 'hidden',
  },
  towers: { position: 'absolute', end: 56, bottom: 58, opacity: 0.18 },
  band: { position: 'absolute', start: 0, bottom: 7, opacity: 0.45 },
});
