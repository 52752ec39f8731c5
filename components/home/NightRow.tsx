import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { GUTTER, OVERLAY_COLORS, RADII, SPACING } from '@/constants/design-tokens';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

interface NightRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  value?: string;
  background?: ReactNode;
}

/** The Tonight button, and each time in its sheet. */
export function NightRow({
  icon,
  title,
  subtitle,
  value,
  background,
  ...touchableProps
}: NightRowProps): ReactElement {
  const { disabled } = touchableProps;
  const isTextLarge = useIsTextLarge();
  const valueText = value !== undefined && (
    <AppText variant="label" color={OVERLAY_COLORS.text}>
      {value}
    </AppText>
  );

  return (
    <Touchable {...touchableProps} style={[styles.row, disabled && styles.disabled]}>
      {background}
      <Icon source={icon} size={26} color={OVERLAY_COLORS.accent} />
      <View style={styles.text}>
        <AppText variant="subheading" color={OVERLAY_COLORS.text}>
          {title}
        </AppText>
        <AppText variant="caption" color={OVERLAY_COLORS.secondaryText}>
          {subtitle}
        </AppText>
        {isTextLarge && valueText}
      </View>
      {!isTextLarge && valueText}
      {!disabled && <Icon source={ChevronRight} color={OVERLAY_COLORS.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: OVERLAY_COLORS.lightFill,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.55 },
  text: { flex: 1 },
});
