import { create } from 'zustand';

export interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface MessageState {
  message: Message | null;
  /** Increases with each message, so that each gets its full display time. */
  messageId: number;
}

export const useMessageStore = create<MessageState>(() => ({ message: null, messageId: 0 }));

export function showMessage(message: Message): void {
  useMessageStore.setState(({ messageId }) => ({ message, messageId: messageId + 1 }));
}

export function dismissMessage(): void {
  useMessageStore.setState({ message: null });
}
