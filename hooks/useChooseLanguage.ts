import { applyLanguage } from '@/services/language';
import { type Prefs, updatePrefs } from '@/stores/prefs-store';

import { useServices } from './useServices';

export function useChooseLanguage(): (language: Prefs['language']) => Promise<void> {
  const { direction } = useServices();
  return async (language) => {
    await updatePrefs({ language });
    await applyLanguage(direction, 'choice');
  };
}
