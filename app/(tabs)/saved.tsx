import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { PlaceList } from '@/components/place/PlaceList';
import { SavedEmptyState } from '@/components/saved/SavedEmptyState';
import { SavedRow } from '@/components/saved/SavedRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useShare } from '@/hooks/useShare';
import { useSavedListings } from '@/hooks/useStoredListings';

export default function SavedTab(): ReactElement {
  const { t } = useTranslation();
  const listings = useSavedListings();
  const { shareList } = useShare();

  if (listings.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={t('saved.title')} />
        <OfflineBanner />
        <SavedEmptyState />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('saved.title')}
        subtitle={t('saved.subtitle', { count: listings.length })}
        action={
          <RoundButton label={t('saved.share')} icon={Share} onPress={() => shareList(listings)} />
        }
      />
      <OfflineBanner />
      <PlaceList listings={listings} renderListing={(listing) => <SavedRow listing={listing} />} />
    </Screen>
  );
}
