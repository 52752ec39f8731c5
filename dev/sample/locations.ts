import type { Branch, Coordinates, Named } from '@/types/catalog';

import { DISTRICTS } from './geography';
import { getCyclicItem } from './get-cyclic-item';
import type { DistrictId, MallId } from './types';

export type BranchLocation = Pick<
  Branch,
  'districtId' | 'mallId' | 'lat' | 'lng' | 'addressEn' | 'addressAr'
>;

/** Keyed by the mall's slug. */
export const MALL_LOCATIONS = {
  'the-avenues': {
    districtId: 'al-rai',
    lat: 29.3031,
    lng: 47.9368,
    addressEn: 'Fifth Ring Road',
    addressAr: 'الدائري الخامس',
  },
  'marsa-galleria': {
    districtId: 'salmiya',
    lat: 29.3372,
    lng: 48.0705,
    addressEn: 'Salem Al Mubarak Street',
    addressAr: 'شارع سالم المبارك',
  },
  'manara-walk': {
    districtId: 'fahaheel',
    lat: 29.0822,
    lng: 48.1315,
    addressEn: 'Mecca Street',
    addressAr: 'شارع مكة',
  },
} satisfies Record<string, BranchLocation>;

/** The position of the only two branches outside a mall that share coordinates. */
export const SHARED_BUILDING: Coordinates = { lat: 29.3301, lng: 47.9425 };

const FLOORS: Named[] = [
  { nameEn: 'Ground floor', nameAr: 'الدور الأرضي' },
  { nameEn: 'First floor', nameAr: 'الدور الأول' },
  { nameEn: 'Mezzanine', nameAr: 'الميزانين' },
];

const MAIN_STREETS: Partial<Record<DistrictId, Named>> = {
  sharq: { nameEn: 'Ahmad Al Jaber Street', nameAr: 'شارع أحمد الجابر' },
  qibla: { nameEn: 'Fahad Al Salem Street', nameAr: 'شارع فهد السالم' },
  salmiya: { nameEn: 'Baghdad Street', nameAr: 'شارع بغداد' },
  hawalli: { nameEn: 'Tunis Street', nameAr: 'شارع تونس' },
  'al-bidaa': { nameEn: 'Al Taawon Street', nameAr: 'شارع التعاون' },
  mahboula: { nameEn: 'Coastal Road', nameAr: 'الطريق الساحلي' },
  farwaniya: { nameEn: 'Habib Munawer Street', nameAr: 'شارع حبيب مناور' },
};

const BLOCK_COUNT = 5;
/** About 150 m. */
const SPACING_DEGREES = 0.0014;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Spreads points to the south-west of `centroid`, because the sea lies north and east. */
function offsetInland(centroid: Coordinates, ordinal: number): Coordinates {
  const radius = SPACING_DEGREES * Math.sqrt(ordinal);
  const angle = ((ordinal * GOLDEN_RATIO) % 1) * (Math.PI / 2);
  return {
    lat: Number((centroid.lat - radius * Math.sin(angle)).toFixed(5)),
    lng: Number((centroid.lng - radius * Math.cos(angle)).toFixed(5)),
  };
}

function buildMallLocation(mallId: MallId, ordinal: number): BranchLocation {
  const floor = getCyclicItem(FLOORS, ordinal - 1);
  return {
    ...MALL_LOCATIONS[mallId],
    mallId,
    addressEn: `${floor.nameEn}, Gate ${ordinal}`,
    addressAr: `${floor.nameAr}، بوابة ${ordinal}`,
  };
}

function buildStreetLocation(districtId: DistrictId, ordinal: number): BranchLocation {
  const district = DISTRICTS.find(({ id }) => id === districtId);
  if (!district) throw new Error(`districtId "${districtId}" is not in DISTRICTS`);

  const block = (ordinal % BLOCK_COUNT) + 1;
  const streetNumber = DISTRICTS.indexOf(district) + ordinal;
  const street = MAIN_STREETS[districtId] ?? {
    nameEn: `Street ${streetNumber}`,
    nameAr: `شارع ${streetNumber}`,
  };
  return {
    districtId,
    ...offsetInland(district, ordinal),
    addressEn: `Block ${block}, ${street.nameEn}`,
    addressAr: `قطعة ${block}، ${street.nameAr}`,
  };
}

export function isMallId(id: string): id is MallId {
  return id in MALL_LOCATIONS;
}

/** `ordinal` numbers the branches of one district or mall, from 1. */
export function buildBranchLocation(id: DistrictId | MallId, ordinal: number): BranchLocation {
  return isMallId(id) ? buildMallLocation(id, ordinal) : buildStreetLocation(id, ordinal);
}
