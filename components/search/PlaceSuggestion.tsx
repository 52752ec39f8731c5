import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MallSheet } from '@/components/map/MallSheet';
import { PlacePhoto } from '@/components/place/PlacePhoto';
import { RADII } from '@/constants/design-tokens';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocalization } from '@/hooks/useLocalization';
import { openPlace } from '@/services/navigation';
import type { Named } from '@/types/catalog';
import { formatBranchCount, formatDistrict, formatPlaceType } from '@/utils/format-place';
import { joinDetails } from '@/utils/localized-text';

import { SuggestionRow, THUMBNAIL_SIZE } from './SuggestionRow';

interface PlaceSuggestionProps {
  placeId: string;
  /** The dish that matched, if the name did not. */
  dish: Named | undefined;
  onOpen: () => void;
}

export function PlaceSuggestion({
  placeId,
  dish,
  onOpen,
}: PlaceSuggestionProps): ReactElement | null {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const [isMallSheetOpen, setIsMallSheetOpen] = useState(false);
  const listing = catalogIndex.listingsByPlaceId.get(placeId);
  if (!listing) return null;

  const { t, getName } = localization;
  const { place, branches } = listing;
  const description = joinDetails([
    dish
      ? t('search.serves', { dish: getName(dish) })
      : formatPlaceType(place, catalogIndex, localization),
    formatBranchCount(place, catalogIndex, t) ??
      formatDistrict(branches, catalogIndex, localization),
  ]);

  function handlePress(): void {
    onOpen();
    if (place.kind === 'mall') setIsMallSheetOpen(true);
    else openPlace(place);
  }

  return (
    <>
      <SuggestionRow
        thumbnail={
          <PlacePhoto url={place.photos[0]} kind={place.kind} iconSize={22} style={styles.photo} />
        }
        title={getName(place)}
        description={description}
        onPress={handlePress}
      />
      {isMallSheetOpen && <MallSheet mallId={place.id} onClose={() => setIsMallSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.button },
});
