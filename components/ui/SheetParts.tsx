import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { OVERLAY_COLORS, RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Gradient } from './Gradient';

/** A screen reader closes the sheet through the handle, since it cannot aim a tap at this. */
export function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
    />
  );
}

export function Handle(): ReactElement {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label={t('common.close')}
      style={styles.handle}
      onPress={() => close()}
    >
      <View style={styles.handleBar} />
    </Pressable>
  );
}

export function PlainBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  const themeStyle = { backgroundColor: colors.background, borderColor: colors.outline };
  return <View style={[style, styles.background, styles.outlined, themeStyle]} />;
}

export function NightBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View style={[style, styles.background]}>
      <Gradient name="night" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', padding: SPACING.md },
  handleBar: { width: 40, height: 4, borderRadius: 2, backgroundColor: OVERLAY_COLORS.handle },
  // In the dark scheme, nothing else separates the sheet from the backdrop.
  outlined: { borderWidth: 1, marginHorizontal: -1 },
  background: {
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
