import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DirectionsButton } from '@/components/place/DirectionsButton';
import { HoursTable } from '@/components/place/HoursTable';
import { StatusBadge } from '@/components/place/StatusBadge';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetTitle } from '@/components/ui/SheetTitle';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/design-tokens';
import { KIND_ICONS } from '@/constants/icons';
import { useCatalog } from '@/hooks/useCatalog';
import { useChosenMoment } from '@/hooks/useChosenMoment';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { useLocalization } from '@/hooks/useLocalization';
import { useOpenStatus } from '@/hooks/useOpenStatus';
import { getAddress } from '@/services/catalog-text';
import type { Branch, Place } from '@/types/catalog';
import type { Filter } from '@/types/filters';
import { NO_FILTERS } from '@/utils/filter-list';
import { formatDistrict } from '@/utils/format-place';
import { joinDetails } from '@/utils/localized-text';

import { MallPlaces } from './MallPlaces';

interface MallProps {
  mall: Place;
  branch: Branch;
}

function MallTitle({ mall, branch }: MallProps): ReactElement {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const distance = useDistanceLabel(branch);
  const name = localization.getName(mall);
  const district = formatDistrict([branch], catalogIndex, localization);

  return (
    <SheetTitle
      title={name}
      subtitle={joinDetails([district, getAddress(branch, localization.language), distance])}
      leading={<IconTile icon={KIND_ICONS.mall} size={52} gradient="night" />}
      action={<DirectionsButton place={mall} branch={branch} destinationName={name} />}
    />
  );
}

interface MallHoursProps {
  branch: Branch;
  filters: Filter[];
}

function MallHours({ branch, filters }: MallHoursProps): ReactElement {
  const { t } = useLocalization();
  const status = useOpenStatus(branch, useChosenMoment(filters));
  const [isExpanded, setIsExpanded] = useState(false);
  if (status.type === 'unknown') return <AppText isSecondary>{status.text}</AppText>;

  return (
    <>
      <Row style={styles.status}>
        <StatusBadge status={status} />
        <TextButton
          label={t('hours.all')}
          icon={isExpanded ? ChevronUp : ChevronDown}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded && <HoursTable schedule={branch} />}
    </>
  );
}

interface MallSheetProps {
  mallId: string;
  /** The filters under which the mall's badge was counted. */
  filters?: Filter[];
  onClose: () => void;
}

export function MallSheet({
  mallId,
  filters = NO_FILTERS,
  onClose,
}: MallSheetProps): ReactElement | null {
  const listing = useCatalog().listingsByPlaceId.get(mallId);
  const branch = listing?.branches[0];
  if (!branch) return null;

  return (
    <Sheet
      height="78%"
      header={<MallTitle mall={listing.place} branch={branch} />}
      onClose={onClose}
    >
      <MallHours branch={branch} filters={filters} />
      <MallPlaces mallId={mallId} filters={filters} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'space-between', marginVertical: -SPACING.sm },
});
