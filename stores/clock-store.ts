import { create } from 'zustand';

import { getLiveMoment, type Moment } from '@/utils/hours';
import { MS_PER_MINUTE } from '@/utils/kuwait-time';

interface ClockState {
  /** The start of the current minute. */
  now: number;
  moment: Moment;
}

function readClock(): ClockState {
  const now = Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
  return { now, moment: getLiveMoment(now) };
}

/** Select only what you display, so that a tick renders only what it changes. */
export const useClockStore = create<ClockState>(readClock);

export function updateClock(): void {
  const clock = readClock();
  if (clock.now !== useClockStore.getState().now) useClockStore.setState(clock);
}

/** Updates the clock at the start of each minute. Returns a function that stops it. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    updateClock();
    timer = setTimeout(scheduleTick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
  }
  scheduleTick();
  return () => clearTimeout(timer);
}
