import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { BookRow } from '@/components/book/BookRow';
import { FilterBar } from '@/components/filters/FilterBar';
import { NoMatches } from '@/components/filters/NoMatches';
import { PlaceList } from '@/components/place/PlaceList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/design-tokens';
import { useChosenMoment } from '@/hooks/useChosenMoment';
import { useFilteredListings } from '@/hooks/useFilteredListings';
import { useFilters } from '@/hooks/useFilters';
import { openResults } from '@/services/navigation';
import { BOOKABLE_FILTER } from '@/utils/filter-list';

const BOOKABLE_FILTERS = [BOOKABLE_FILTER];

export default function BookTab(): ReactElement {
  const { t } = useTranslation();
  const controls = useFilters('bookFilters');
  const listings = useFilteredListings(controls.filters);
  const bookableCount = useFilteredListings(BOOKABLE_FILTERS).length;
  const chosenMoment = useChosenMoment(controls.filters);

  if (bookableCount === 0) {
    return (
      <Screen>
        <ScreenHeader title={t('book.title')} />
        <EmptyState
          icon={CalendarCheck}
          title={t('book.emptyTitle')}
          body={t('book.emptyBody')}
          action={{ label: t('search.browseAll'), onPress: () => openResults([]) }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('book.title')}
        subtitle={t('book.subtitle', { count: bookableCount })}
      />
      <View style={styles.filterBar}>
        <FilterBar controls={controls} offeredGroups={['cuisine', 'time', 'area']} />
      </View>
      <OfflineBanner />
      {listings.length === 0 ? (
        <NoMatches controls={controls} />
      ) : (
        <PlaceList
          listings={listings}
          scrollResetKey={JSON.stringify(controls.selections)}
          renderListing={(listing) => <BookRow listing={listing} chosenMoment={chosenMoment} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterBar: { paddingBottom: SPACING.sm },
});
