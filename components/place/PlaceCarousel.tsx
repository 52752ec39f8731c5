import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HorizontalScroller } from '@/components/ui/HorizontalScroller';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import type { Listing } from '@/utils/catalog-index';

import { PlaceCard } from './PlaceCard';

interface PlaceCarouselProps {
  title: string;
  subtitle?: string;
  listings: Listing[];
  /** In points, at the default text size. */
  itemWidth?: number;
  renderListing?: (listing: Listing) => ReactNode;
  onSeeAll?: () => void;
}

function renderCard(listing: Listing): ReactElement {
  return <PlaceCard listing={listing} />;
}

/** A titled row of places that scrolls sideways. Without places, it is left out. */
export function PlaceCarousel({
  title,
  subtitle,
  listings,
  itemWidth = 264,
  renderListing = renderCard,
  onSeeAll,
}: PlaceCarouselProps): ReactElement | null {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  if (listings.length === 0) return null;

  const width = Math.min(
    itemWidth * Math.max(1, windowSize.fontScale),
    windowSize.width - 3 * GUTTER,
  );
  const seeAllButton = onSeeAll && (
    <TextButton
      label={t('common.seeAll')}
      aria-label={t('common.seeAllOf', { title })}
      onPress={onSeeAll}
    />
  );

  return (
    <Section title={title} subtitle={subtitle} action={seeAllButton} headerStyle={styles.header}>
      <HorizontalScroller aria-label={title} contentContainerStyle={styles.items}>
        {listings.map((listing) => (
          <View key={listing.place.id} style={{ width }}>
            {renderListing(listing)}
          </View>
        ))}
      </HorizontalScroller>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
  // The bottom padding leaves room for the cards' shadow.
  items: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
