import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PlaceRow } from '@/components/place/PlaceRow';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { useCatalog } from '@/hooks/useCatalog';
import { useChosenMoment } from '@/hooks/useChosenMoment';
import { useFilteredListings } from '@/hooks/useFilteredListings';
import { useLocalization } from '@/hooks/useLocalization';
import { getAddress } from '@/services/catalog-text';
import type { Filter } from '@/types/filters';
import { findInsideMall } from '@/utils/catalog-index';

interface MallPlacesProps {
  mallId: string;
  filters: Filter[];
}

/** The places inside a mall that match the filters, with a way to the others. */
export function MallPlaces({ mallId, filters }: MallPlacesProps): ReactElement {
  const { t, language } = useLocalization();
  const { listings } = useCatalog();
  const filteredListings = useFilteredListings(filters);
  const chosenMoment = useChosenMoment(filters);
  const [showsAll, setShowsAll] = useState(false);

  const allInside = useMemo(() => findInsideMall(listings, mallId), [listings, mallId]);
  const matchingInside = useMemo(
    () => findInsideMall(filteredListings, mallId),
    [filteredListings, mallId],
  );
  const visibleListings = showsAll ? allInside : matchingInside;

  if (allInside.length === 0) return <AppText isSecondary>{t('mall.empty')}</AppText>;

  return (
    <>
      <Row>
        <AppText variant="subheading" role="heading" style={styles.heading}>
          {t('mall.placesInside', { count: visibleListings.length })}
        </AppText>
        {visibleListings.length < allInside.length && (
          <TextButton
            label={t('mall.showAll', { total: allInside.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Row>
      {visibleListings.map((listing) => (
        <PlaceRow
          key={listing.place.id}
          listing={listing}
          chosenMoment={chosenMoment}
          note={listing.branches
            .map((branch) => getAddress(branch, language))
            .filter(Boolean)
            .join(' / ')}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
