import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { hydrateSavedStore, useSavedStore } from '@/stores/saved-store';

export function SavedEmptyState(): ReactElement {
  const { t } = useTranslation();
  const isHydrated = useSavedStore((state) => state.isHydrated);

  return isHydrated ? (
    <EmptyState
      icon={Heart}
      title={t('saved.emptyTitle')}
      body={t('saved.emptyBody')}
      action={{ label: t('saved.explore'), onPress: () => router.navigate('/') }}
    />
  ) : (
    <EmptyState
      icon={HeartCrack}
      title={t('saved.unreadableTitle')}
      body={t('saved.unreadableBody')}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: hydrateSavedStore }}
    />
  );
}
