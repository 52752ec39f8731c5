import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { PRICE_LEVELS } from '@/constants/catalog';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatPriceLevel } from '@/utils/format-place';

interface PriceDotsProps {
  level: number;
  color: string;
}

/** Four dots, of which `level` are solid. */
export function PriceDots({ level, color }: PriceDotsProps): ReactElement {
  return (
    <View style={styles.dots}>
      {PRICE_LEVELS.map((dotLevel) => (
        <View
          key={dotLevel}
          style={[styles.dot, { backgroundColor: color }, dotLevel > level && styles.faded]}
        />
      ))}
    </View>
  );
}

interface PriceLevelProps {
  level: number;
}

export function PriceLevel({ level }: PriceLevelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Row gap="xs" accessible role="img" aria-label={formatPriceLevel(level, t)}>
      <AppText variant="caption" isSecondary>
        {t('price.currency')}
      </AppText>
      <PriceDots level={level} color={colors.onSurfaceVariant} />
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  faded: { opacity: 0.25 },
});
