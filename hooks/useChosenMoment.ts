import { useMemo } from 'react';

import type { Filter } from '@/types/filters';
import { getChosenTime } from '@/utils/filter-list';
import { getChosenMoment, type Moment } from '@/utils/hours';

/** The Tonight or "Open at" time in `filters`, which cards then describe. */
export function useChosenMoment(filters: Filter[]): Moment | undefined {
  const chosenTime = getChosenTime(filters);
  return useMemo(
    () => (chosenTime === undefined ? undefined : getChosenMoment(chosenTime)),
    [chosenTime],
  );
}
