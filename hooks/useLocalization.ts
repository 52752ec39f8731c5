import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayName } from '@/services/catalog-text';
import type { Localization } from '@/types/language';

export function useLocalization(): Localization {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'ar' ? 'ar' : 'en';
  return useMemo(
    () => ({ t, language, getName: (record) => getDisplayName(record, language) }),
    [t, language],
  );
}
