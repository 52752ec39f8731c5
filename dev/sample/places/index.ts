import type { SamplePlace } from '../types';
import { FINE_DINING_PLACES } from './fine-dining';
import { KUWAITI_PLACES } from './kuwaiti';
import { MALLS_PLACES } from './malls';

const PLACE_GROUPS = [KUWAITI_PLACES, FINE_DINING_PLACES];

/** Takes the first place of each group, then the second of each, and so on. */
function interleaveGroups(groups: SamplePlace[][]): SamplePlace[] {
  const maxLength = Math.max(...groups.map((group) => group.length));
  return Array.from({ length: maxLength }).flatMap((_, index) =>
    groups.flatMap((group) => group[index] ?? []),
  );
}

/** In rank order. */
export const SAMPLE_PLACES = [...interleaveGroups(PLACE_GROUPS), ...MALLS_PLACES];
