import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useClockStore } from '@/stores/clock-store';
import type { Schedule } from '@/types/catalog';
import { formatOpenStatus } from '@/utils/format-time';
import type { Moment } from '@/utils/hours';
import { getOpenStatus, type OpenStatus } from '@/utils/open-status';

export interface StatusLabel {
  type: OpenStatus['type'];
  text: string;
}

/** The status at `chosenMoment`, or now. A clock tick renders the caller only if the text changes. */
export function useOpenStatus(schedule: Schedule, chosenMoment?: Moment): StatusLabel {
  const { t } = useTranslation();
  return useClockStore(
    useShallow(({ moment }) => {
      const status = getOpenStatus(schedule, chosenMoment ?? moment);
      return { type: status.type, text: formatOpenStatus(status, t) };
    }),
  );
}
