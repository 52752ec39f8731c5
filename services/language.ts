import { I18nManager } from 'react-native';

import { usePrefsStore } from '@/stores/prefs-store';
import { updateReloadState, useReloadStore } from '@/stores/reload-store';
import { showMessage } from '@/stores/message-store';
import type { Language } from '@/types/language';

import type { DirectionService } from './direction';
import { getSystemLanguage, i18n } from './i18n';

const RELOAD_TIMEOUT_MS = 2000;

type Trigger = 'launch' | 'choice' | 'foreground';

/** Returns only if the reload did not happen, which is possible on Android. */
async function reloadOnce(
  direction: DirectionService,
  language: Language,
  trigger: Trigger,
): Promise<void> {
  if (useReloadStore.getState().data.lastReloadLanguage === language) return;

  const isStored = await updateReloadState({
    lastReloadLanguage: language,
    shouldIgnoreInitialLink: trigger !== 'launch',
  });
  if (!isStored) return;

  direction.reload().catch((error: unknown) => console.warn('Could not reload the app', error));
  await new Promise((resolve) => setTimeout(resolve, RELOAD_TIMEOUT_MS));
  await updateReloadState({ shouldIgnoreInitialLink: false });
}

function getPreferredLanguage(): Language {
  const preference = usePrefsStore.getState().data.language;
  return preference === 'system' ? getSystemLanguage() : preference;
}

/** Applies the preferred language, and reloads the app if its direction has to change. */
export async function applyLanguage(direction: DirectionService, trigger: Trigger): Promise<void> {
  const language = getPreferredLanguage();
  const isArabic = language === 'ar';
  direction.setRightToLeft(isArabic);

  if (I18nManager.isRTL !== isArabic) {
    await reloadOnce(direction, language, trigger);
  } else if (useReloadStore.getState().data.lastReloadLanguage !== null) {
    await updateReloadState({ lastReloadLanguage: null });
  }

  // The visitor chose again while the reload was awaited.
  if (language !== getPreferredLanguage()) return;

  if (i18n.language !== language) await i18n.changeLanguage(language);
  if (I18nManager.isRTL !== isArabic && trigger !== 'foreground') {
    showMessage({ text: i18n.t('settings.restart') });
  }
}
