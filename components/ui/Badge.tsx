import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** A faint outline separates the badge from a tile of the same tint. */
const BORDER_ALPHA = '22';

export type BadgeTone = 'primary' | 'success' | 'warning' | 'error';

interface BadgeProps {
  label: string;
  tone: BadgeTone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row
      gap="xs"
      style={[
        styles.badge,
        { backgroundColor: colors[`${tone}Container`], borderColor: colors[tone] + BORDER_ALPHA },
      ]}
    >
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
    borderWidth: 1,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: RADII.thumbnail,
  },
  label: { flexShrink: 1 },
});
