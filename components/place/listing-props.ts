import { shallow } from 'zustand/shallow';

import type { Listing } from '@/utils/catalog-index';
import type { Moment } from '@/utils/hours';

export interface ListingProps {
  listing: Listing;
  /** The time that the status describes, in place of now. */
  chosenMoment?: Moment;
}

/** For `memo`: filtering again makes a new listing for a chain, usually with the same branches. */
export function areListingPropsEqual(
  { listing: previousListing, ...previousProps }: ListingProps,
  { listing, ...props }: ListingProps,
): boolean {
  return (
    previousListing.place === listing.place &&
    shallow(previousListing.branches, listing.branches) &&
    shallow(previousProps, props)
  );
}
