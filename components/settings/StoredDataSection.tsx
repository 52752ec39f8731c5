import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useSavedActions } from '@/hooks/useSavedActions';
import { useRecentListings, useSavedListings } from '@/hooks/useStoredListings';
import { reportStorageFailure } from '@/services/storage-failure';
import { showDialog } from '@/stores/dialog-store';
import { showMessage } from '@/stores/message-store';
import { removeRecentViews } from '@/stores/recent-store';

export function StoredDataSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { removeAllPlaces } = useSavedActions();
  const recentCount = useRecentListings().length;
  const savedCount = useSavedListings().length;

  async function clearRecentViews(): Promise<void> {
    const isStored = await reportStorageFailure(removeRecentViews(() => true));
    if (isStored) showMessage({ text: t('settings.recentCleared') });
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('settings.deleteTitle'),
      body: t('settings.deleteBody'),
      action: { label: t('settings.delete'), isDestructive: true, onPress: removeAllPlaces },
    });
  }

  return (
    <Section title={t('settings.onThisPhone')}>
      <ListCard>
        <ListRow
          title={t('settings.clearRecent')}
          icon={History}
          value={String(recentCount)}
          disabled={recentCount === 0}
          onPress={clearRecentViews}
        />
        <ListRow
          title={t('settings.deleteSaved')}
          icon={Trash2}
          color={colors.error}
          value={String(savedCount)}
          disabled={savedCount === 0}
          onPress={confirmDeletion}
        />
      </ListCard>
    </Section>
  );
}
