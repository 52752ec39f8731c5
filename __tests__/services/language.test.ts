import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales, type Locale } from 'expo-localization';
import { I18nManager } from 'react-native';

import { deviceDirectionService } from '@/services/direction';
import { i18n } from '@/services/i18n';
import { applyLanguage } from '@/services/language';
import { useMessageStore } from '@/stores/message-store';
import { updatePrefs } from '@/stores/prefs-store';
import { hydrateReloadStore, updateReloadState, useReloadStore } from '@/stores/reload-store';
import { createFakeDirectionService } from '@/test/fake-direction-service';
import { resetStores } from '@/test/reset-stores';
import type { Language } from '@/types/language';

const ARABIC_RESTART_MESSAGE = 'أغلق زوارة وافتحها من جديد ليكتمل تغيير اللغة';

function setUpPhone(systemLanguage: Language, layout: 'ltr' | 'rtl') {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: systemLanguage } as Locale]);
  const direction = createFakeDirectionService(layout === 'rtl');
  direction.applyDirection();
  return direction;
}

/** The fake reload does not end the process, so `applyLanguage` continues after its timeout. */
async function applyAndRunTimers(...args: Parameters<typeof applyLanguage>) {
  await Promise.all([applyLanguage(...args), jest.advanceTimersByTimeAsync(10_000)]);
}

/** Resolves to what the next process would read, if the reload ended this one. */
async function getStoredStateAtReload(trigger: 'launch' | 'choice') {
  const direction = setUpPhone('ar', 'ltr');
  let storedText: string | null = null;
  direction.reload.mockImplementation(async () => {
    storedText = await AsyncStorage.getItem('zwara.reload');
  });
  await applyAndRunTimers(direction, trigger);
  return JSON.parse(storedText ?? '{}').state;
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetStores();
  await AsyncStorage.clear();
  await hydrateReloadStore();
  await i18n.changeLanguage('en');
});

test.each([true, false])('setRightToLeft(%s) sets both native flags', (isRightToLeft) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  deviceDirectionService.setRightToLeft(isRightToLeft);

  expect(allowRTL).toHaveBeenLastCalledWith(isRightToLeft);
  expect(forceRTL).toHaveBeenLastCalledWith(isRightToLeft);
});

test('a matching direction is set again, without a reload', async () => {
  const direction = setUpPhone('ar', 'rtl');

  await applyAndRunTimers(direction, 'launch');

  expect(direction.setRightToLeft).toHaveBeenCalledWith(true);
  expect(direction.reload).not.toHaveBeenCalled();
});

test('a matching direction clears the reload guard', async () => {
  await updateReloadState({ lastReloadLanguage: 'ar' });

  await applyAndRunTimers(setUpPhone('ar', 'rtl'), 'launch');

  expect(useReloadStore.getState().data.lastReloadLanguage).toBeNull();
});

test('the preference decides the language, not the phone or the direction', async () => {
  const direction = setUpPhone('ar', 'rtl');
  await updatePrefs({ language: 'en' });

  await applyAndRunTimers(direction, 'choice');

  expect(direction.setRightToLeft).toHaveBeenCalledWith(false);
  expect(i18n.language).toBe('en');
});

test('the reload at launch stores its guard first, and keeps the initial link', async () => {
  expect(await getStoredStateAtReload('launch')).toEqual({
    lastReloadLanguage: 'ar',
    shouldIgnoreInitialLink: false,
  });
});

test('the reload after a choice stores its guard first, and ignores the initial link', async () => {
  expect(await getStoredStateAtReload('choice')).toEqual({
    lastReloadLanguage: 'ar',
    shouldIgnoreInitialLink: true,
  });
});

test('a reload that did not change the direction is not repeated', async () => {
  const direction = setUpPhone('ar', 'ltr');
  await updateReloadState({ lastReloadLanguage: 'ar' });

  await applyAndRunTimers(direction, 'launch');

  expect(direction.reload).not.toHaveBeenCalled();
});

test('a reload that did not change the direction asks for a restart', async () => {
  const direction = setUpPhone('ar', 'ltr');
  await updateReloadState({ lastReloadLanguage: 'ar' });

  await applyAndRunTimers(direction, 'launch');

  expect(useMessageStore.getState().message?.text).toBe(ARABIC_RESTART_MESSAGE);
});

test('when no reload happens, the language is applied after a timeout', async () => {
  await applyAndRunTimers(setUpPhone('ar', 'ltr'), 'choice');

  expect(i18n.language).toBe('ar');
});

test('when no reload happens, the next initial link is not ignored', async () => {
  await applyAndRunTimers(setUpPhone('ar', 'ltr'), 'choice');

  expect(useReloadStore.getState().data.shouldIgnoreInitialLink).toBe(false);
});

test('there is no reload when its guard cannot be stored', async () => {
  const direction = setUpPhone('ar', 'ltr');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await applyAndRunTimers(direction, 'launch');

  expect(direction.reload).not.toHaveBeenCalled();
});
