import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  description?: string;
  icon?: LucideIcon;
  color?: string;
  value?: string;
  trailing?: ReactNode;
}

/** A row of a ListCard. Without `onPress`, it only displays. */
export function ListRow({
  title,
  description,
  icon,
  color,
  value,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const titleColor = touchableProps.disabled ? colors.onSurfaceVariant : color;

  const content = (
    <>
      {icon && <Icon source={icon} color={titleColor} />}
      <View style={styles.text}>
        <AppText color={titleColor}>{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" isSecondary>
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="caption" isSecondary style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%' },
});
