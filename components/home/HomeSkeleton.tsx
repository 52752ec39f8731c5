import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { GUTTER, OVERLAY_COLORS, RADII, SPACING } from '@/constants/design-tokens';

import { DuskPanel } from './DuskPanel';

const TILE_COUNT = 6;

export function HomeSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <StatusBar style="light" />
      <DuskPanel>
        <View style={[styles.pill, styles.chip]} />
        <AppText variant="display" color={OVERLAY_COLORS.text} maxFontSizeMultiplier={1.4}>
          {t('app.name')}
        </AppText>
        <View style={styles.pill} />
      </DuskPanel>
      <Row wraps style={styles.blocks}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} style={styles.tile} />
        ))}
        <Skeleton style={styles.tonight} />
        <Skeleton style={styles.heading} />
        <Skeleton style={styles.card} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { height: 52, borderRadius: RADII.pill, backgroundColor: OVERLAY_COLORS.lightFill },
  chip: { width: 150, height: 44 },
  blocks: { padding: GUTTER },
  tile: { flexBasis: '30%', flexGrow: 1, height: 72 },
  tonight: { width: '100%', height: 70, marginTop: SPACING.xs },
  heading: { width: '40%', height: 22, marginTop: SPACING.lg },
  card: { width: '100%', height: 200, marginTop: SPACING.xs },
});
