import { create } from 'zustand';

/** While a sheet is open, the screen behind it is hidden from screen readers. */
export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Returns a function that registers the sheet as closed. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () =>
    useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}
