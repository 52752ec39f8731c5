import type {
  AUDIENCES,
  FILTER_SET_KEYS,
  PLACE_KINDS,
  SMOKING_POLICIES,
} from '@/constants/catalog';

export type PlaceKind = (typeof PLACE_KINDS)[number];
export type Audience = (typeof AUDIENCES)[number];
export type SmokingPolicy = (typeof SMOKING_POLICIES)[number];
export type FilterSetKey = (typeof FILTER_SET_KEYS)[number];

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Named {
  nameEn: string;
  /** Empty when the feed has no Arabic text. */
  nameAr: string;
}

export interface NamedRecord extends Named {
  id: string;
}

export interface Hours {
  /** 0 is Sunday. */
  day: number;
  /** `HH:mm` in Kuwait time. */
  open: string;
  /** `HH:mm` in Kuwait time. At or before `open`, it is on the next day. */
  close: string;
}

export interface SpecialHours extends Named {
  /** First Kuwait date, `YYYY-MM-DD`. */
  from: string;
  /** Last Kuwait date, inclusive. */
  to: string;
  /** Empty means closed. */
  hours: Hours[];
}

export interface Schedule {
  /** Empty means unknown. */
  hours: Hours[];
  specialHours?: SpecialHours[];
}

export interface Branch extends Coordinates, Schedule {
  id: string;
  placeId: string;
  districtId: string;
  /** The id of a place of kind `mall`. */
  mallId?: string;
  /** E.164. */
  phone?: string;
  /** E.164. */
  whatsapp?: string;
  addressEn?: string;
  addressAr?: string;
}

export interface Place extends NamedRecord {
  slug: string;
  kind: PlaceKind;
  categoryIds: string[];
  cuisineIds: string[];
  /** 1 to 4. */
  priceLevel: number;
  descEn: string;
  descAr: string;
  photos: string[];
  amenityIds: string[];
  smoking: SmokingPolicy;
  audiences: Audience[];
  collectionIds: string[];
  bookable: boolean;
  bookingUrl?: string;
  menuUrl?: string;
  /** Lower comes first. */
  rank: number;
  /** A Kuwait date, `YYYY-MM-DD`. */
  verifiedAt: string;
  aliases?: string[];
  dishes?: Named[];
}

export type Governorate = NamedRecord;

export interface District extends NamedRecord, Partial<Coordinates> {
  governorateId: string;
  aliases: string[];
}

/** A category, cuisine, amenity or collection. */
export interface Tag extends NamedRecord {
  icon?: string;
}

export interface Category extends Tag {
  /** Absent means every filter. */
  filterSet?: FilterSetKey[];
}

export interface Cuisine extends Tag {
  aliases?: string[];
}

export interface CatalogMeta {
  version: number;
  publishedAt: string;
}

/** A validated feed. It is plain JSON, and is itself a valid feed. */
export interface Catalog extends CatalogMeta {
  governorates: Governorate[];
  districts: District[];
  categories: Category[];
  cuisines: Cuisine[];
  amenities: Tag[];
  collections: Tag[];
  places: Place[];
  branches: Branch[];
}
