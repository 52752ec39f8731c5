import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

export const THUMBNAIL_SIZE = 48;

interface SuggestionRowProps {
  thumbnail: ReactNode;
  title: string;
  description: string;
  onPress: () => void;
}

export function SuggestionRow({
  thumbnail,
  title,
  description,
  onPress,
}: SuggestionRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {thumbnail}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" isSecondary>
          {description}
        </AppText>
      </View>
      <Icon source={ChevronRight} size={18} color={colors.onSurfaceVariant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 2 },
  text: { flex: 1 },
});
