import { useClockStore } from '@/stores/clock-store';
import { useLocationStore } from '@/stores/location-store';
import type { Branch } from '@/types/catalog';
import { findNearest } from '@/utils/distance';
import type { Moment } from '@/utils/hours';
import { findLongestOpenBranch } from '@/utils/open-status';

/** The branch that stands for a place: the nearest or, without a position, the one open longest. */
export function useDisplayedBranch(branches: Branch[], chosenMoment?: Moment): Branch {
  const position = useLocationStore((state) => state.position);
  return useClockStore(({ moment }) =>
    position
      ? findNearest(branches, position)
      : findLongestOpenBranch(branches, chosenMoment ?? moment),
  );
}
