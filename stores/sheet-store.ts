import { create } from 'zustand';

interface SheetState {
  /** From the bottom sheet to the top one. What a sheet covers is hidden from screen readers. */
  openSheetIds: string[];
}

export const useSheetStore = create<SheetState>(() => ({ openSheetIds: [] }));

/** Returns a function that registers the sheet as closed. */
export function registerOpenSheet(sheetId: string): () => void {
  useSheetStore.setState(({ openSheetIds }) => ({ openSheetIds: [...openSheetIds, sheetId] }));
  return () =>
    useSheetStore.setState(({ openSheetIds }) => ({
      openSheetIds: openSheetIds.filter((id) => id !== sheetId),
    }));
}
