import { useScrollToTop } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaceCarousel } from '@/components/place/PlaceCarousel';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { GRADIENTS, OVERLAY_COLORS, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocalization } from '@/hooks/useLocalization';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { openResults } from '@/services/navigation';
import { buildHomeSections } from '@/utils/home-sections';

import { HomeIntro } from './HomeIntro';

const [SKY_COLOR] = GRADIENTS.dusk;
const homeIntro = <HomeIntro />;

export function HomeScreen(): ReactElement {
  const catalogIndex = useCatalog();
  const { getName } = useLocalization();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh();
  const sections = useMemo(() => buildHomeSections(catalogIndex), [catalogIndex]);

  const listRef = useRef<FlatList>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(listRef);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={styles.overscrollFill} />
      <FlatList
        ref={listRef}
        testID="home"
        data={sections}
        keyExtractor={({ tag }) => tag.id}
        renderItem={({ item: { type, tag, listings } }) => (
          <PlaceCarousel
            title={getName(tag)}
            listings={listings}
            onSeeAll={() => openResults([{ key: type, value: tag.id }])}
          />
        )}
        // At most one carousel is on the first screen. The others render after it.
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        ListHeaderComponent={homeIntro}
        contentContainerStyle={[styles.content, { backgroundColor: colors.background }]}
        refreshControl={
          <RefreshControl
            {...pullToRefresh}
            tintColor={OVERLAY_COLORS.text}
            colors={[SKY_COLOR]}
            progressViewOffset={insets.top}
          />
        }
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.sm)}
      />
      {isScrolled && <View style={[styles.statusBarFill, { height: insets.top }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Continues the header when iOS pulls the list down.
  overscrollFill: { ...StyleSheet.absoluteFill, bottom: '50%', backgroundColor: SKY_COLOR },
  content: { flexGrow: 1 },
  statusBarFill: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: SKY_COLOR },
});
