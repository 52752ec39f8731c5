import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { HoursTable } from '@/components/place/HoursTable';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import { useCatalog } from '@/hooks/useCatalog';
import { useDisplayedBranch } from '@/hooks/useDisplayedBranch';
import { useLocalization } from '@/hooks/useLocalization';
import { getDescription } from '@/services/catalog-text';
import { recordView } from '@/stores/recent-store';
import type { Branch } from '@/types/catalog';
import type { Listing } from '@/utils/catalog-index';
import { formatBranchName } from '@/utils/format-place';

import { AmenitiesSection } from './AmenitiesSection';
import { BranchesSection } from './BranchesSection';
import { CoffeeAndDessertSection } from './CoffeeAndDessertSection';
import { DishesSection } from './DishesSection';
import { InfoCard } from './InfoCard';
import { GALLERY_OVERLAP, PhotoGallery } from './PhotoGallery';
import { PLACE_HEADER_HEIGHT, PlaceHeader } from './PlaceHeader';

const GALLERY_HEIGHT = 300;
const EMPTY_GALLERY_HEIGHT = 200;

interface PlaceDetailProps {
  listing: Listing;
  initialBranchId: string | undefined;
}

export function PlaceDetail({ listing, initialBranchId }: PlaceDetailProps): ReactElement {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const insets = useSafeAreaInsets();
  const { place, branches } = listing;

  const [selectedBranchId, setSelectedBranchId] = useState(initialBranchId);
  const defaultBranch = useDisplayedBranch(branches);
  const branch = branches.find(({ id }) => id === selectedBranchId) ?? defaultBranch;
  const selectBranch = ({ id }: Branch): void => setSelectedBranchId(id);

  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const galleryHeight = place.photos.length > 0 ? GALLERY_HEIGHT : EMPTY_GALLERY_HEIGHT;
  const solidHeaderOffset = galleryHeight - GALLERY_OVERLAP - PLACE_HEADER_HEIGHT;

  useEffect(() => void recordView(place.id), [place.id]);

  const description = getDescription(place, localization.language);
  const hoursSubtitle =
    branches.length > 1 ? formatBranchName(branch, catalogIndex, localization) : undefined;

  return (
    <View style={styles.screen}>
      <PlaceHeader place={place} branch={branch} isSolid={isHeaderSolid} />
      <ScrollView
        testID="place-detail"
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.sm }}
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > solidHeaderOffset)
        }
      >
        <PhotoGallery place={place} height={galleryHeight + insets.top} />
        <View style={styles.infoCard}>
          <InfoCard listing={listing} branch={branch} onSelectBranch={selectBranch} />
        </View>
        <OfflineBanner />
        <View style={styles.sections}>
          {description !== '' && <AppText>{description}</AppText>}
          <DishesSection place={place} />
          <Section title={localization.t('hours.title')} subtitle={hoursSubtitle}>
            <HoursTable schedule={branch} />
          </Section>
          <AmenitiesSection place={place} />
          <BranchesSection
            listing={listing}
            selectedBranch={branch}
            onSelectBranch={selectBranch}
          />
        </View>
        {place.kind === 'restaurant' && <CoffeeAndDessertSection origin={branch} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  infoCard: { marginTop: -GALLERY_OVERLAP, padding: GUTTER, paddingTop: 0 },
  sections: { gap: SPACING.lg, padding: GUTTER, paddingTop: 0 },
});
