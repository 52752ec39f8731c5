import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceCarousel } from '@/components/place/PlaceCarousel';
import { PLACE_TILE_WIDTH, PlaceTile } from '@/components/place/PlaceTile';
import { useRecentListings } from '@/hooks/useStoredListings';

export function RecentlyViewedSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <PlaceCarousel
      title={t('home.recentlyViewed')}
      listings={useRecentListings()}
      itemWidth={PLACE_TILE_WIDTH}
      renderListing={({ place }) => <PlaceTile place={place} />}
    />
  );
}
