import MoonStar from 'lucide-react-native/icons/moon-star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Gradient } from '@/components/ui/Gradient';

import { NightRow } from './NightRow';
import { TonightSheet } from './TonightSheet';

export function TonightButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <NightRow
        icon={MoonStar}
        title={t('tonight.title')}
        subtitle={t('tonight.teaser')}
        background={<Gradient name="night" direction="diagonal" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TonightSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
