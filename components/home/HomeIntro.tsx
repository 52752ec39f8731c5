import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { GUTTER, SPACING } from '@/constants/design-tokens';

import { CategoryTiles } from './CategoryTiles';
import { HomeHeader } from './HomeHeader';
import { OpenNearYouSection } from './OpenNearYouSection';
import { RecentlyViewedSection } from './RecentlyViewedSection';
import { TonightButton } from './TonightButton';

/** All of Home above the editors' carousels. */
export function HomeIntro(): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <HomeHeader />
      </View>
      <OfflineBanner />
      <View style={styles.shortcuts}>
        <CategoryTiles />
        <TonightButton />
      </View>
      <RecentlyViewedSection />
      <OpenNearYouSection />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.lg },
  shortcuts: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
