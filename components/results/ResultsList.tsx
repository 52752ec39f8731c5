import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { LocationPrompt } from '@/components/area/LocationPrompt';
import { NoMatches } from '@/components/filters/NoMatches';
import { PlaceCard } from '@/components/place/PlaceCard';
import { PlaceList } from '@/components/place/PlaceList';
import { PlaceRow } from '@/components/place/PlaceRow';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { GUTTER } from '@/constants/design-tokens';
import { useChosenMoment } from '@/hooks/useChosenMoment';
import { useFilteredListings } from '@/hooks/useFilteredListings';
import type { FilterControls } from '@/hooks/useFilters';
import { useFilterStore } from '@/stores/filter-store';
import { getFilterValues } from '@/utils/filter-list';
import { isDeviceInKuwaitTime } from '@/utils/kuwait-time';
import { joinDetails } from '@/utils/localized-text';

import { SortButton } from './SortButton';

interface ResultsListProps {
  controls: FilterControls;
}

export const ResultsList = memo(function ResultsList({ controls }: ResultsListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { filters } = controls;
  const sortOrder = useFilterStore((state) => state.sortOrder);
  const listings = useFilteredListings(filters, sortOrder);
  const chosenMoment = useChosenMoment(filters);

  if (listings.length === 0) return <NoMatches controls={controls} />;

  return (
    <>
      <Row style={styles.summary}>
        <AppText variant="caption" isSecondary aria-live="polite" style={styles.count}>
          {joinDetails([
            t('common.placeCount', { count: listings.length }),
            !isDeviceInKuwaitTime() && t('time.kuwaitTime'),
          ])}
        </AppText>
        <SortButton isSearch={getFilterValues(filters, 'query').length > 0} />
      </Row>
      <OfflineBanner />
      <LocationPrompt />
      <PlaceList
        listings={listings}
        scrollResetKey={JSON.stringify([filters, sortOrder])}
        bottomInset={insets.bottom}
        renderListing={(listing) =>
          listing.place.photos.length > 0 ? (
            <PlaceCard listing={listing} chosenMoment={chosenMoment} />
          ) : (
            <PlaceRow listing={listing} chosenMoment={chosenMoment} hasSaveButton />
          )
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER },
  count: { flex: 1 },
});
