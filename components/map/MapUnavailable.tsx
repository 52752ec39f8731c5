import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { goBack, openResults } from '@/services/navigation';

interface MapUnavailableProps {
  hasBackButton: boolean;
}

export function MapUnavailable({ hasBackButton }: MapUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const action = hasBackButton
    ? { label: t('common.back'), onPress: goBack }
    : { label: t('search.browseAll'), onPress: () => openResults([]) };

  return (
    <Screen>
      <ScreenHeader title={t('tabs.map')} />
      <EmptyState
        icon={MapIcon}
        title={t('map.unavailableTitle')}
        body={t('map.unavailableBody')}
        action={action}
      />
    </Screen>
  );
}
