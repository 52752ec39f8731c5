import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GRADIENTS, OVERLAY_COLORS, RADII, SPACING } from '@/constants/design-tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Towers } from './Towers';

const ARCH_WIDTH = 150;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.arch}>
        <Gradient name="dusk" locations={[0, 0.5, 0.85, 1]} />
        <Towers height={84} color={GRADIENTS.dusk[0]} style={styles.towers} />
        <Icon source={icon} size={50} strokeWidth={1.6} color={OVERLAY_COLORS.text} />
      </View>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText isSecondary isCentered>
        {body}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: 72,
  },
  arch: {
    width: ARCH_WIDTH,
    height: 176,
    alignItems: 'center',
    paddingTop: 50,
    marginBottom: SPACING.md,
    borderRadius: RADII.card,
    borderTopStartRadius: ARCH_WIDTH / 2,
    borderTopEndRadius: ARCH_WIDTH / 2,
    overflow: 'hidden',
  },
  towers: { position: 'absolute', bottom: 0, end: SPACING.md, opacity: 0.45 },
  action: { marginTop: SPACING.sm },
});
