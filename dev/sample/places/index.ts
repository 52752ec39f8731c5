import type { SamplePlace } from '../types';
import { BREAKFAST_PLACES } from './breakfast';
import { CAFES_PLACES } from './cafes';
import { FAST_FOOD_PLACES } from './fast-food';
import { FINE_DINING_PLACES } from './fine-dining';
import { INTERNATIONAL_PLACES } from './international';
import { KUWAITI_PLACES } from './kuwaiti';
import { MALLS_PLACES } from './malls';
import { MIDDLE_EASTERN_PLACES } from './middle-eastern';
import { OTHER_PLACES } from './other';
import { SWEETS_PLACES } from './sweets';
import { TEA_AND_MATCHA_PLACES } from './tea-and-matcha';

const PLACE_GROUPS = [
  KUWAITI_PLACES,
  FINE_DINING_PLACES,
  CAFES_PLACES,
  SWEETS_PLACES,
  INTERNATIONAL_PLACES,
  FAST_FOOD_PLACES,
  TEA_AND_MATCHA_PLACES,
  BREAKFAST_PLACES,
  MIDDLE_EASTERN_PLACES,
];

/** Takes the first place of each group, then the second of each, and so on. */
function interleaveGroups(groups: SamplePlace[][]): SamplePlace[] {
  const maxLength = Math.max(...groups.map((group) => group.length));
  return Array.from({ length: maxLength }).flatMap((_, index) =>
    groups.flatMap((group) => group[index] ?? []),
  );
}

/** In rank order. */
export const SAMPLE_PLACES = [...interleaveGroups(PLACE_GROUPS), ...MALLS_PLACES, ...OTHER_PLACES];
