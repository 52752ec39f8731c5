import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useChooseLanguage } from '@/hooks/useChooseLanguage';
import { usePrefsStore } from '@/stores/prefs-store';

const LANGUAGE_CHOICES = ['system', 'ar', 'en'] as const;

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const language = usePrefsStore(({ data }) => data.language);
  const chooseLanguage = useChooseLanguage();

  return (
    <Section title={t('settings.language')}>
      <SegmentedControl
        segments={LANGUAGE_CHOICES.map((value) => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        selectedValue={language}
        onSelect={chooseLanguage}
      />
    </Section>
  );
}
