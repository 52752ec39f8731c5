import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export type BadgeTone = 'primary' | 'success' | 'warning' | 'error';

interface BadgeProps {
  label: string;
  tone: BadgeTone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <Icon source={icon} size={14} color={colors[tone]} />}
      <AppText variant="smallLabel" color={colors[tone]} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.thumbnail,
  },
  label: { flexShrink: 1 },
});
