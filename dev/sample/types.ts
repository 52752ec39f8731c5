import type { Coordinates, Place } from '@/types/catalog';

import type { DISTRICTS } from './geography';
import type { Subject } from './images';
import type { MALL_LOCATIONS } from './locations';
import type { SCHEDULES, SPECIAL_HOURS } from './schedules';
import type { AMENITIES, CATEGORIES, COLLECTIONS, CUISINES } from './tags';

export type DistrictId = (typeof DISTRICTS)[number]['id'];
export type MallId = keyof typeof MALL_LOCATIONS;

export interface SampleBranch {
  /** A district, or the mall that contains the branch. */
  location: DistrictId | MallId;
  schedule: keyof typeof SCHEDULES;
  /** Defaults to the mall's position, or to a distinct point near the district's centroid. */
  coordinates?: Coordinates;
}

/** A place as the sample declares it. `buildSampleCatalog` derives the remaining feed fields. */
export interface SamplePlace extends Pick<
  Place,
  | 'slug'
  | 'nameEn'
  | 'nameAr'
  | 'aliases'
  | 'kind'
  | 'descEn'
  | 'descAr'
  | 'priceLevel'
  | 'smoking'
  | 'audiences'
> {
  categoryIds: (typeof CATEGORIES)[number]['id'][];
  cuisineIds: (typeof CUISINES)[number]['id'][];
  amenityIds: (typeof AMENITIES)[number]['id'][];
  collectionIds?: (typeof COLLECTIONS)[number]['id'][];
  /** One image per subject. The first is the cover. */
  subjects: Subject[];
  dishes?: [nameEn: string, nameAr: string][];
  /** Only `online` has a booking link. Absent means not bookable. */
  booking?: 'online' | 'offline';
  /** The actions for which the place has no data. */
  missingActions?: ('menu' | 'phone' | 'whatsapp')[];
  /** Applies to every branch. */
  specialHours?: (keyof typeof SPECIAL_HOURS)[];
  branches: SampleBranch[];
}
