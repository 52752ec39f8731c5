import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceCarousel } from '@/components/place/PlaceCarousel';
import { PlaceRow } from '@/components/place/PlaceRow';
import { useCatalog } from '@/hooks/useCatalog';
import { useClockStore } from '@/stores/clock-store';
import type { Branch } from '@/types/catalog';
import type { Listing } from '@/utils/catalog-index';
import { findNearest, getDistanceMeters } from '@/utils/distance';
import { formatDistance } from '@/utils/format-place';
import { getChosenMoment } from '@/utils/hours';
import { AFTER_MEAL_DELAY_MS, findCoffeeAndDessert, isInSameMall } from '@/utils/nearby';

interface CoffeeAndDessertSectionProps {
  origin: Branch;
}

export function CoffeeAndDessertSection({ origin }: CoffeeAndDessertSectionProps): ReactElement {
  const { t } = useTranslation();
  const catalogIndex = useCatalog();
  const now = useClockStore((state) => state.now);
  const listings = useMemo(
    () => findCoffeeAndDessert(catalogIndex, origin, now),
    [catalogIndex, origin, now],
  );

  const afterMealMoment = useMemo(() => getChosenMoment(now + AFTER_MEAL_DELAY_MS), [now]);

  function renderListing({ place, branches }: Listing): ReactElement {
    const branch = findNearest(branches, origin);
    const note = isInSameMall(origin, branch)
      ? t('place.sameMall')
      : t('place.distanceAway', { distance: formatDistance(getDistanceMeters(origin, branch), t) });
    return (
      <PlaceRow
        listing={{ place, branches: [branch] }}
        note={note}
        chosenMoment={afterMealMoment}
      />
    );
  }

  return (
    <PlaceCarousel
      title={t('place.coffeeAndDessert')}
      subtitle={t('place.coffeeAndDessertHint')}
      listings={listings}
      itemWidth={320}
      renderListing={renderListing}
    />
  );
}
