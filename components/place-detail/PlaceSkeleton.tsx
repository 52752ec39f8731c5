import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { GUTTER, SPACING } from '@/constants/design-tokens';

export function PlaceSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.content}>
        <BackButton />
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.blocks}>
          <Skeleton style={styles.gallery} />
          <Skeleton style={styles.title} />
          <Skeleton style={styles.line} />
          <Skeleton style={styles.card} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  blocks: { gap: SPACING.md },
  gallery: { height: 220 },
  title: { width: '60%', height: 28 },
  line: { width: '85%', height: 16 },
  card: { height: 160 },
});
