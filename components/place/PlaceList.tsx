import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/design-tokens';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Listing } from '@/utils/catalog-index';

interface PlaceListProps {
  listings: Listing[];
  renderListing: (listing: Listing) => ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  bottomInset?: number;
}

/** A virtualised list of places, with pull to refresh. */
export function PlaceList({
  listings,
  renderListing,
  scrollResetKey,
  bottomInset = 0,
}: PlaceListProps): ReactElement {
  const listRef = useRef<FlashListRef<Listing>>(null);
  const pullToRefresh = usePullToRefresh();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={listings}
      keyExtractor={({ place }) => place.id}
      getItemType={({ place }) => (place.photos.length > 0 ? 'photo' : 'noPhoto')}
      renderItem={({ item }) => <View style={styles.item}>{renderListing(item)}</View>}
      // By default, a place inserted at the top would stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom: bottomInset + SPACING.sm }}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
