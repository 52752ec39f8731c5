import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import type { BadgeTone } from './Badge';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextButton } from './TextButton';

interface NoticeProps {
  icon: LucideIcon;
  text: string;
  tone: BadgeTone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({ icon, text, tone, action, style }: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const color = colors[tone];
  return (
    <Row style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }, style]}>
      <Icon source={icon} size={16} color={color} />
      <AppText variant="caption" color={color} aria-live="polite" style={styles.text}>
        {text}
      </AppText>
      {action && <TextButton {...action} color={color} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADII.thumbnail },
  text: { flex: 1, paddingVertical: SPACING.sm },
});
