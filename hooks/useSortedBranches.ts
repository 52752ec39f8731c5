import { useMemo } from 'react';

import { useLocationStore } from '@/stores/location-store';
import type { Branch } from '@/types/catalog';
import { sortByDistance } from '@/utils/distance';

interface SortedBranches {
  /** By distance or, without a position, in the feed's order. */
  sortedBranches: Branch[];
  /** Undefined without a position, or with only one branch. */
  nearestBranch: Branch | undefined;
}

export function useSortedBranches(branches: Branch[]): SortedBranches {
  const position = useLocationStore((state) => state.position);
  return useMemo(() => {
    if (!position || branches.length < 2) {
      return { sortedBranches: branches, nearestBranch: undefined };
    }
    const sortedBranches = sortByDistance(branches, position);
    return { sortedBranches, nearestBranch: sortedBranches[0] };
  }, [branches, position]);
}
