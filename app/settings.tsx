import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSection } from '@/components/settings/AboutSection';
import { LanguageSection } from '@/components/settings/LanguageSection';
import { LocationSection } from '@/components/settings/LocationSection';
import { StoredDataSection } from '@/components/settings/StoredDataSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} hasBackButton />
      <ScreenScrollView>
        <LanguageSection />
        <LocationSection />
        <StoredDataSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
