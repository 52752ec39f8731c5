import type { Coordinates } from '@/types/catalog';
import type { Language } from '@/types/language';

import type { Listing } from './catalog-index';
import { getShortestDistanceMeters } from './distance';
import { getPlainName } from './localized-text';

const collators: Partial<Record<Language, Intl.Collator>> = {};

/** Creating a collator is slow on Hermes, so each language reuses one. */
function getCollator(language: Language): Intl.Collator {
  return (collators[language] ??= new Intl.Collator(language));
}

export function sortByName(listings: Listing[], language: Language): Listing[] {
  const { compare } = getCollator(language);
  return listings
    .map((listing) => ({ listing, name: getPlainName(listing.place, language) }))
    .sort((a, b) => compare(a.name, b.name))
    .map(({ listing }) => listing);
}

export function sortByNearestBranch(listings: Listing[], origin: Coordinates): Listing[] {
  return listings
    .map((listing) => ({
      listing,
      distanceMeters: getShortestDistanceMeters(listing.branches, origin),
    }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .map(({ listing }) => listing);
}
