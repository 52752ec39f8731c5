import type { Branch, Catalog, CatalogMeta, Place } from '@/types/catalog';

import { DISTRICTS, GOVERNORATES } from './geography';
import { getCyclicItem } from './get-cyclic-item';
import { assignImages, getArtworkPath, type SampleImage } from './images';
import { buildBranchLocation, isMallId, MALL_LOCATIONS } from './locations';
import { SAMPLE_PLACES } from './places';
import { SCHEDULES, SPECIAL_HOURS } from './schedules';
import { AMENITIES, CATEGORIES, COLLECTIONS, CUISINES } from './tags';
import type { SamplePlace } from './types';

export const SAMPLE_META: CatalogMeta = { version: 1, publishedAt: '2027-01-03T06:00:00.000Z' };

const VERIFIED_DATES = ['2027-01-02', '2026-12-21', '2026-12-09', '2026-11-26', '2026-11-14'];

/** No Kuwaiti subscriber number starts with 0, so no number with this prefix can be reached. */
const PHONE_PREFIX = '+9650555';

function buildPlace(samplePlace: SamplePlace, rank: number, photos: string[]): Place {
  const { slug, booking, missingActions = [] } = samplePlace;
  return {
    id: slug,
    slug,
    nameEn: samplePlace.nameEn,
    nameAr: samplePlace.nameAr,
    aliases: samplePlace.aliases,
    kind: samplePlace.kind,
    categoryIds: samplePlace.categoryIds,
    cuisineIds: samplePlace.cuisineIds,
    priceLevel: samplePlace.priceLevel,
    descEn: samplePlace.descEn,
    descAr: samplePlace.descAr,
    photos,
    dishes: samplePlace.dishes?.map(([nameEn, nameAr]) => ({ nameEn, nameAr })),
    amenityIds: samplePlace.amenityIds,
    smoking: samplePlace.smoking,
    audiences: samplePlace.audiences,
    collectionIds: samplePlace.collectionIds ?? [],
    bookable: booking !== undefined,
    bookingUrl: booking === 'online' ? `https://example.com/${slug}/book` : undefined,
    menuUrl: missingActions.includes('menu') ? undefined : `https://example.com/${slug}/menu`,
    rank,
    verifiedAt: getCyclicItem(VERIFIED_DATES, rank - 1),
  };
}

function buildBranches(): Branch[] {
  const branches: Branch[] = [];
  const branchCountByLocation = new Map<string, number>();

  for (const place of SAMPLE_PLACES) {
    const { slug, missingActions = [] } = place;
    for (const { location, schedule, coordinates } of place.branches) {
      const ordinal = (branchCountByLocation.get(location) ?? 0) + 1;
      branchCountByLocation.set(location, ordinal);
      const phone = PHONE_PREFIX + String(branches.length + 1).padStart(4, '0');

      branches.push({
        id: `${slug}-${location}`,
        placeId: slug,
        ...(isMallId(slug) ? MALL_LOCATIONS[slug] : buildBranchLocation(location, ordinal)),
        ...coordinates,
        phone: missingActions.includes('phone') ? undefined : phone,
        whatsapp: missingActions.includes('whatsapp') ? undefined : phone,
        hours: SCHEDULES[schedule],
        specialHours: place.specialHours?.map((key) => SPECIAL_HOURS[key]),
      });
    }
  }
  return branches;
}

/** Builds the sample feed. A photo URL is `baseUrl` followed by the result of `getImagePath`. */
export function buildSampleCatalog(
  baseUrl: string,
  getImagePath: (image: SampleImage) => string = getArtworkPath,
): Catalog {
  const photoLists = assignImages(SAMPLE_PLACES.map(({ subjects }) => subjects)).map((images) =>
    images.map((image) => new URL(getImagePath(image), baseUrl).href),
  );
  return {
    ...SAMPLE_META,
    governorates: GOVERNORATES,
    districts: DISTRICTS,
    categories: CATEGORIES,
    cuisines: CUISINES,
    amenities: AMENITIES,
    collections: COLLECTIONS,
    places: SAMPLE_PLACES.map((place, index) =>
      buildPlace(place, index + 1, photoLists[index] ?? []),
    ),
    branches: buildBranches(),
  };
}
