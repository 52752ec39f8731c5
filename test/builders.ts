import type { Branch, Catalog, Hours, Place } from '@/types/catalog';

export const SUNDAY = 0;
export const MONDAY = 1;
export const TUESDAY = 2;
export const THURSDAY = 4;
export const FRIDAY = 5;
export const SATURDAY = 6;

export const SALMIYA = { lat: 29.333, lng: 48.076 };
export const SHARQ = { lat: 29.382, lng: 47.986 };
export const FAHAHEEL = { lat: 29.082, lng: 48.13 };

/** `localTime` is `YYYY-MM-DDTHH:mm` in Kuwait time. */
export function parseKuwaitTime(localTime: string): Date {
  return new Date(`${localTime}:00+03:00`);
}

export function buildDailyHours(open: string, close: string): Hours[] {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
}

/** The slug and the English name default to the id. */
export function buildPlace(fields: Partial<Place> & { id: string }): Place {
  return {
    slug: fields.id,
    nameEn: fields.id,
    nameAr: '',
    kind: 'restaurant',
    categoryIds: ['casual'],
    cuisineIds: [],
    priceLevel: 2,
    descEn: '',
    descAr: '',
    photos: [],
    amenityIds: [],
    smoking: 'none',
    audiences: [],
    collectionIds: [],
    bookable: false,
    rank: 1,
    verifiedAt: '2026-12-01',
    ...fields,
  };
}

/** The id defaults to `<placeId>-<districtId>`. */
export function buildBranch(fields: Partial<Branch> & { placeId: string }): Branch {
  const districtId = fields.districtId ?? 'salmiya';
  return { id: `${fields.placeId}-${districtId}`, districtId, ...SALMIYA, hours: [], ...fields };
}

/** A valid catalog. A place that has no branch in `fields.branches` gets one in Salmiya. */
export function buildCatalog(fields: Partial<Catalog> = {}): Catalog {
  const { places = [buildPlace({ id: 'sidra' })], branches = [] } = fields;
  const defaultBranches = places
    .filter((place) => !branches.some((branch) => branch.placeId === place.id))
    .map((place) => buildBranch({ placeId: place.id }));

  return {
    version: 1,
    publishedAt: '2027-01-07T09:00:00Z',
    governorates: [
      { id: 'capital', nameEn: 'Capital', nameAr: 'العاصمة' },
      { id: 'hawalli', nameEn: 'Hawalli', nameAr: 'حولي' },
      { id: 'ahmadi', nameEn: 'Ahmadi', nameAr: 'الأحمدي' },
    ],
    districts: [
      { id: 'sharq', governorateId: 'capital', nameEn: 'Sharq', nameAr: 'شرق', aliases: [] },
      {
        id: 'salmiya',
        governorateId: 'hawalli',
        nameEn: 'Salmiya',
        nameAr: 'السالمية',
        aliases: [],
      },
      {
        id: 'jabriya',
        governorateId: 'hawalli',
        nameEn: 'Jabriya',
        nameAr: 'الجابرية',
        aliases: [],
      },
      {
        id: 'fahaheel',
        governorateId: 'ahmadi',
        nameEn: 'Fahaheel',
        nameAr: 'الفحيحيل',
        aliases: [],
      },
    ],
    categories: [
      { id: 'casual', nameEn: 'Casual Dining', nameAr: 'مطاعم كاجوال' },
      { id: 'cafes', nameEn: 'Cafes', nameAr: 'كافيهات' },
    ],
    cuisines: [
      { id: 'kuwaiti', nameEn: 'Kuwaiti', nameAr: 'كويتي' },
      { id: 'sushi', nameEn: 'Sushi', nameAr: 'سوشي' },
      { id: 'italian', nameEn: 'Italian', nameAr: 'إيطالي' },
    ],
    amenities: [
      { id: 'laptop', nameEn: 'Laptop friendly', nameAr: 'مناسب للابتوب' },
      { id: 'prayer', nameEn: 'Prayer room', nameAr: 'مصلى' },
      { id: 'valet', nameEn: 'Valet parking', nameAr: 'صف السيارات' },
    ],
    collections: [{ id: 'date-night', nameEn: 'Date night', nameAr: 'سهرة لاثنين' }],
    ...fields,
    places,
    branches: [...branches, ...defaultBranches],
  };
}
