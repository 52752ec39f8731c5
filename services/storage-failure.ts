import { showMessage } from '@/stores/message-store';

import { i18n } from './i18n';

/** Tells the visitor when `write`, the result of a store update, failed. Passes the result on. */
export async function reportStorageFailure(write: Promise<boolean>): Promise<boolean> {
  const isStored = await write;
  if (!isStored) showMessage({ text: i18n.t('common.storageFailed') });
  return isStored;
}
