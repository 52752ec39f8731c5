import type { Category, PlaceKind, Tag } from '@/types/catalog';

import type { CatalogIndex, Listing } from './catalog-index';

const MAX_CAROUSEL_PLACES = 8;

export interface HomeSection {
  type: 'collection' | 'category';
  tag: Tag;
  listings: Listing[];
}

function findTopListings(listings: Listing[], test: (listing: Listing) => boolean): Listing[] {
  const topListings: Listing[] = [];
  for (const listing of listings) {
    if (test(listing)) topListings.push(listing);
    if (topListings.length === MAX_CAROUSEL_PLACES) break;
  }
  return topListings;
}

/** The categories that have places, each with the kind of its top place, for a default icon. */
export function getHomeCategories({
  catalog,
  listings,
}: CatalogIndex): { category: Category; kind: PlaceKind }[] {
  return catalog.categories.flatMap((category) => {
    const topListing = listings.find(({ place }) => place.categoryIds.includes(category.id));
    return topListing ? { category, kind: topListing.place.kind } : [];
  });
}

/** Starts each carousel with a place that starts no earlier one, so that Home does not repeat. */
function varyLeadingPlaces(sections: HomeSection[]): HomeSection[] {
  const leadingListings = new Set<Listing>();
  return sections.map((section) => {
    const leadingListing = section.listings.find((listing) => !leadingListings.has(listing));
    if (!leadingListing) return section;
    leadingListings.add(leadingListing);
    const otherListings = section.listings.filter((listing) => listing !== leadingListing);
    return { ...section, listings: [leadingListing, ...otherListings] };
  });
}

/** A carousel for each collection that has places or, in a catalog without any, for each category. */
export function buildHomeSections(catalogIndex: CatalogIndex): HomeSection[] {
  const { catalog, listings } = catalogIndex;
  const collectionSections = catalog.collections
    .map((tag): HomeSection => ({
      type: 'collection',
      tag,
      listings: findTopListings(listings, ({ place }) => place.collectionIds.includes(tag.id)),
    }))
    .filter((section) => section.listings.length > 0);
  if (collectionSections.length > 0) return varyLeadingPlaces(collectionSections);

  return getHomeCategories(catalogIndex).map(({ category: tag }) => ({
    type: 'category',
    tag,
    listings: findTopListings(listings, ({ place }) => place.categoryIds.includes(tag.id)),
  }));
}

export function getHeadlineKey(minuteOfDay: number): 'morning' | 'afternoon' | 'evening' | 'late' {
  const hour = minuteOfDay / 60;
  if (hour < 5) return 'late';
  if (hour < 11.5) return 'morning';
  if (hour < 16.5) return 'afternoon';
  return 'evening';
}
