import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useCatalog } from '@/hooks/useCatalog';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { useLocalization } from '@/hooks/useLocalization';
import { useOpenStatus } from '@/hooks/useOpenStatus';
import { getAddress } from '@/services/catalog-text';
import type { Branch } from '@/types/catalog';
import { formatBranchName } from '@/utils/format-place';

import { STATUS_TONES } from './StatusBadge';

interface BranchSummaryProps {
  branch: Branch;
  isNearest: boolean;
}

/** A branch's name, address, distance and status. */
export function BranchSummary({ branch, isNearest }: BranchSummaryProps): ReactElement {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const { colors } = useAppTheme();
  const distance = useDistanceLabel(branch);
  const status = useOpenStatus(branch);
  const statusTone = STATUS_TONES[status.type];
  const address = getAddress(branch, localization.language);

  return (
    <View style={styles.summary}>
      <Row wraps style={styles.title}>
        <AppText variant="bodyStrong">
          {formatBranchName(branch, catalogIndex, localization)}
        </AppText>
        {isNearest && <Badge label={localization.t('place.nearest')} tone="primary" />}
      </Row>
      {address !== '' && (
        <AppText variant="caption" isSecondary>
          {address}
        </AppText>
      )}
      <AppText variant="caption" isSecondary>
        {distance && `${distance} · `}
        <AppText variant="caption" isSecondary color={statusTone && colors[statusTone]}>
          {status.text}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  title: { rowGap: 0 },
});
