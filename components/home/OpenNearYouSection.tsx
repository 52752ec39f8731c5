import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceCarousel } from '@/components/place/PlaceCarousel';
import { useCatalog } from '@/hooks/useCatalog';
import { openResults } from '@/services/navigation';
import { useClockStore } from '@/stores/clock-store';
import { useLocationStore } from '@/stores/location-store';
import { OPEN_NOW_FILTER } from '@/utils/filter-list';
import { findOpenNearby } from '@/utils/nearby';

export function OpenNearYouSection(): ReactElement {
  const { t } = useTranslation();
  const catalogIndex = useCatalog();
  const position = useLocationStore((state) => state.position);
  const now = useClockStore((state) => (position ? state.now : null));
  const listings = useMemo(
    () => (position && now ? findOpenNearby(catalogIndex, position, now) : []),
    [catalogIndex, position, now],
  );

  return (
    <PlaceCarousel
      title={t('home.openNearYou')}
      listings={listings}
      onSeeAll={() => openResults([OPEN_NOW_FILTER], 'nearest')}
    />
  );
}
