import type {
  Branch,
  Catalog,
  Category,
  Cuisine,
  District,
  Governorate,
  Place,
  Tag,
} from '@/types/catalog';

import { buildSearchIndex, type SearchIndex } from './search';

/** A place with at least one of its branches: all of them, or those that match the filters. */
export interface Listing {
  place: Place;
  branches: Branch[];
}

/** Lookups, built once per catalog version. */
export interface CatalogIndex {
  catalog: Catalog;
  /** Every place except malls, by rank. */
  listings: Listing[];
  malls: Listing[];
  listingsByPlaceId: Map<string, Listing>;
  governoratesById: Map<string, Governorate>;
  districtsById: Map<string, District>;
  categoriesById: Map<string, Category>;
  cuisinesById: Map<string, Cuisine>;
  amenitiesById: Map<string, Tag>;
  collectionsById: Map<string, Tag>;
  /** Builds the search index on the first call, so that launch does not wait for it. */
  getSearchIndex: () => SearchIndex;
}

function indexById<T extends { id: string }>(records: T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

export function buildCatalogIndex(catalog: Catalog): CatalogIndex {
  const listingsByPlaceId = new Map<string, Listing>();
  const listings: Listing[] = [];
  const malls: Listing[] = [];
  for (const place of [...catalog.places].sort((a, b) => a.rank - b.rank)) {
    const listing: Listing = { place, branches: [] };
    listingsByPlaceId.set(place.id, listing);
    (place.kind === 'mall' ? malls : listings).push(listing);
  }
  for (const branch of catalog.branches) {
    listingsByPlaceId.get(branch.placeId)?.branches.push(branch);
  }

  let searchIndex: SearchIndex | undefined;
  return {
    catalog,
    listings,
    malls,
    listingsByPlaceId,
    governoratesById: indexById(catalog.governorates),
    districtsById: indexById(catalog.districts),
    categoriesById: indexById(catalog.categories),
    cuisinesById: indexById(catalog.cuisines),
    amenitiesById: indexById(catalog.amenities),
    collectionsById: indexById(catalog.collections),
    getSearchIndex: () => (searchIndex ??= buildSearchIndex(catalog)),
  };
}

/** The records for `ids`, in order, without those that the catalog no longer has. */
export function findByIds<T>(recordsById: Map<string, T>, ids: string[]): T[] {
  return ids.flatMap((id) => recordsById.get(id) ?? []);
}

export function findListingBySlug(catalogIndex: CatalogIndex, slug: string): Listing | undefined {
  const place = catalogIndex.catalog.places.find((candidate) => candidate.slug === slug);
  return place && catalogIndex.listingsByPlaceId.get(place.id);
}

export function findMall(catalogIndex: CatalogIndex, branch: Branch): Listing | undefined {
  return branch.mallId ? catalogIndex.listingsByPlaceId.get(branch.mallId) : undefined;
}

/** Keeps the branches that pass `test`, and the listings that have any. */
export function narrowListings(listings: Listing[], test: (branch: Branch) => boolean): Listing[] {
  const narrowedListings: Listing[] = [];
  listings.forEach((listing) => {
    const branches = listing.branches.filter(test);
    if (branches.length === listing.branches.length) narrowedListings.push(listing);
    else if (branches.length > 0) narrowedListings.push({ place: listing.place, branches });
  });
  return narrowedListings;
}

export function findInsideMall(listings: Listing[], mallId: string): Listing[] {
  return narrowListings(listings, (branch) => branch.mallId === mallId);
}
