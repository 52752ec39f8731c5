import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { bindNumbersToUnits } from '@/utils/localized-text';

import { AppText } from './AppText';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  variant: 'display' | 'title';
}

/** A heading and its subtitle, filling the rest of a row. */
export function TitleBlock({ title, subtitle, variant }: TitleBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      <AppText variant={variant} role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {bindNumbersToUnits(title)}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" isSecondary>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
});
