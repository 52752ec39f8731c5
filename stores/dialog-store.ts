import { create } from 'zustand';

export interface DialogContent {
  title: string;
  body: string;
  action?: { label: string; isDestructive?: boolean; onPress: () => void };
}

interface DialogState {
  /** Kept after dismissal, while the dialog fades out. */
  content: DialogContent | null;
  isVisible: boolean;
}

export const useDialogStore = create<DialogState>(() => ({ content: null, isVisible: false }));

export function showDialog(content: DialogContent): void {
  useDialogStore.setState({ content, isVisible: true });
}

export function dismissDialog(): void {
  useDialogStore.setState({ isVisible: false });
}
