import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { PRICE_LEVELS } from '@/constants/catalog';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatPriceLevel } from '@/utils/format-place';

interface PriceLevelProps {
  level: number;
  color?: string;
}

/** "KD" and four dots, of which `level` are solid. */
export function PriceLevel({ level, color }: PriceLevelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const backgroundColor = color ?? colors.onSurfaceVariant;
  return (
    <Row accessible role="img" aria-label={formatPriceLevel(level, t)} style={styles.price}>
      <AppText variant="caption" color={backgroundColor} style={styles.currency}>
        {t('price.currency')}
      </AppText>
      {PRICE_LEVELS.map((dotLevel) => (
        <View
          key={dotLevel}
          style={[styles.dot, { backgroundColor }, dotLevel > level && styles.faded]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { gap: 2 },
  currency: { marginEnd: 2 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  faded: { opacity: 0.25 },
});
