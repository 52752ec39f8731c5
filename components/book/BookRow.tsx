import { memo, type ReactElement } from 'react';

import { areListingPropsEqual, type ListingProps } from '@/components/place/listing-props';
import { PlaceActionHandler } from '@/components/place/PlaceActionHandler';
import { PlaceRow } from '@/components/place/PlaceRow';
import { Button } from '@/components/ui/Button';
import { ACTION_ICONS } from '@/constants/action-icons';
import { useCatalog } from '@/hooks/useCatalog';
import { useDisplayedBranch } from '@/hooks/useDisplayedBranch';
import { useLocalization } from '@/hooks/useLocalization';
import { getBookingAction } from '@/utils/place-actions';

function BookRowContent({ listing, chosenMoment }: ListingProps): ReactElement {
  const { t, getName } = useLocalization();
  const { listingsByPlaceId } = useCatalog();
  const displayedBranch = useDisplayedBranch(listing.branches, chosenMoment);
  const unfilteredListing = listingsByPlaceId.get(listing.place.id) ?? listing;
  const action = getBookingAction(unfilteredListing);

  const button = action && (
    <PlaceActionHandler listing={unfilteredListing} selectedBranch={displayedBranch}>
      {(runAction) => (
        <Button
          label={t(`actions.${action}`)}
          aria-label={`${t(`actions.${action}`)}: ${getName(listing.place)}`}
          icon={ACTION_ICONS[action]}
          variant={action === 'book' ? 'primary' : 'tonal'}
          isCompact
          onPress={() => runAction(action)}
        />
      )}
    </PlaceActionHandler>
  );
  return <PlaceRow listing={listing} chosenMoment={chosenMoment} footer={button} />;
}

export const BookRow = memo(BookRowContent, areListingPropsEqual);
