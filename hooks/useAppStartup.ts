import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { FONT_ASSETS } from '@/constants/fonts';
import { applyLanguage } from '@/services/language';
import { startClock, updateClock } from '@/stores/clock-store';
import { refreshLocation } from '@/stores/location-store';
import { hydratePrefsStore } from '@/stores/prefs-store';
import { hydrateRecentStore } from '@/stores/recent-store';
import { hydrateReloadStore } from '@/stores/reload-store';
import { hydrateSavedStore } from '@/stores/saved-store';

import { useServices } from './useServices';

function hydrateStores(): Promise<unknown> {
  return Promise.all([
    hydratePrefsStore(),
    hydrateReloadStore(),
    hydrateSavedStore(),
    hydrateRecentStore(),
  ]);
}

/**
 * Loads fonts, stored data and the language, and keeps the clock, language and location current.
 * Returns whether the first screen can be shown.
 */
export function useAppStartup(): boolean {
  const { direction, location } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isLanguageApplied, setIsLanguageApplied] = useState(false);

  useEffect(() => startClock(), []);

  useEffect(() => {
    void refreshLocation(location);
    void hydrateStores()
      .then(() => applyLanguage(direction, 'launch'))
      .finally(() => setIsLanguageApplied(true));
  }, [direction, location]);

  useEffect(() => {
    if (!isLanguageApplied) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      updateClock();
      void refreshLocation(location);
      // Reads only a store whose earlier read failed.
      void hydrateStores().then(() => applyLanguage(direction, 'foreground'));
    });
    return () => subscription.remove();
  }, [direction, location, isLanguageApplied]);

  return isLanguageApplied && (areFontsLoaded || fontError !== null);
}
