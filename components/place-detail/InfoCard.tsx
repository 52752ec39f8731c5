import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { BranchPickerSheet } from '@/components/place/BranchPickerSheet';
import { PriceLevel } from '@/components/place/PriceLevel';
import { StatusBadge } from '@/components/place/StatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useCatalog } from '@/hooks/useCatalog';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useLocalization } from '@/hooks/useLocalization';
import { useOpenStatus } from '@/hooks/useOpenStatus';
import { getAddress } from '@/services/catalog-text';
import type { Branch } from '@/types/catalog';
import { findByIds, type Listing } from '@/utils/catalog-index';
import { formatBranchCount, formatBranchName } from '@/utils/format-place';
import { formatDate } from '@/utils/format-time';
import { joinDetails } from '@/utils/localized-text';

import { ActionRow } from './ActionRow';

interface InfoCardProps {
  listing: Listing;
  branch: Branch;
  onSelectBranch: (branch: Branch) => void;
}

export function InfoCard({ listing, branch, onSelectBranch }: InfoCardProps): ReactElement {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const { t, language, getName } = localization;
  const { colors } = useAppTheme();
  const status = useOpenStatus(branch);
  const distance = useDistanceLabel(branch);
  const isTextLarge = useIsTextLarge();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { place, branches } = listing;
  const address = getAddress(branch, language);
  const branchCount = formatBranchCount(place, catalogIndex, t);
  const tagNames = [
    findByIds(catalogIndex.categoriesById, place.categoryIds),
    findByIds(catalogIndex.cuisinesById, place.cuisineIds),
  ].map((tags) => tags.map(getName).join(t('common.listSeparator')));

  return (
    <Card style={styles.card}>
      <AppText variant="title" role="heading">
        {getName(place)}
      </AppText>
      <Row wraps style={styles.tags}>
        <AppText variant="caption" isSecondary>
          {joinDetails(tagNames) || t(`kinds.${place.kind}`)}
        </AppText>
        <PriceLevel level={place.priceLevel} />
      </Row>
      <Row wraps>
        <StatusBadge status={status} />
        <Badge
          tone="primary"
          icon={CircleCheck}
          label={t('place.verified', { date: formatDate(place.verifiedAt, 'monthYear', t) })}
        />
      </Row>
      <Divider style={styles.divider} />
      <Row wraps={isTextLarge} style={styles.location}>
        <Icon source={MapPin} color={colors.primary} />
        <View style={isTextLarge ? styles.fullWidthText : styles.locationText}>
          <AppText>
            {joinDetails([formatBranchName(branch, catalogIndex, localization), distance])}
          </AppText>
          {address !== '' && (
            <AppText variant="caption" isSecondary selectable>
              {address}
            </AppText>
          )}
        </View>
        {branchCount && <TextButton label={branchCount} onPress={() => setIsPickerOpen(true)} />}
      </Row>
      <ActionRow listing={listing} selectedBranch={branch} />
      {isPickerOpen && (
        <BranchPickerSheet
          place={place}
          branches={branches}
          preferredBranch={branch}
          confirmLabel={t('place.showBranch')}
          onConfirm={onSelectBranch}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, paddingTop: 14 },
  tags: { rowGap: 0, marginBottom: SPACING.sm },
  divider: { height: 1, marginTop: SPACING.md },
  location: { minHeight: MIN_TOUCH_SIZE, marginVertical: SPACING.sm },
  locationText: { flex: 1 },
  fullWidthText: { width: '85%' },
});
