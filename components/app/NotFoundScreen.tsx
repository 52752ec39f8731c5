import House from 'lucide-react-native/icons/house';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goHome } from '@/services/navigation';

import { OfflineBanner } from './OfflineBanner';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <OfflineBanner />
      <EmptyState
        icon={MapPinOff}
        title={t('notFound.title')}
        body={t('notFound.body')}
        action={{ label: t('common.home'), icon: House, onPress: goHome }}
      />
    </Screen>
  );
}
