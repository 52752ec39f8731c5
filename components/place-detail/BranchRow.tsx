import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BranchSummary } from '@/components/place/BranchSummary';
import { DirectionsButton } from '@/components/place/DirectionsButton';
import { Row } from '@/components/ui/Row';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import { KIND_ICONS } from '@/constants/icons';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocalization } from '@/hooks/useLocalization';
import type { Branch, Place } from '@/types/catalog';
import { findMall } from '@/utils/catalog-index';
import { formatBranchName } from '@/utils/format-place';

const MARK_COLUMN_WIDTH = 34;

interface BranchRowProps {
  place: Place;
  branch: Branch;
  isNearest: boolean;
  isSelected: boolean;
  /** Absent when this is the only branch. */
  onSelect?: () => void;
  onOpenMall: (mallId: string) => void;
}

export function BranchRow({
  place,
  branch,
  isNearest,
  isSelected,
  onSelect,
  onOpenMall,
}: BranchRowProps): ReactElement {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const mall = findMall(catalogIndex, branch)?.place;
  const summary = <BranchSummary branch={branch} isNearest={isNearest} />;

  return (
    <View style={styles.row}>
      <Row>
        {onSelect ? (
          <Touchable role="radio" aria-checked={isSelected} style={styles.radio} onPress={onSelect}>
            <SelectionMark isSelected={isSelected} />
            {summary}
          </Touchable>
        ) : (
          summary
        )}
        <DirectionsButton
          place={place}
          branch={branch}
          destinationName={formatBranchName(branch, catalogIndex, localization)}
        />
      </Row>
      {mall && (
        <TextButton
          label={localization.t('place.insideMall', { name: localization.getName(mall) })}
          icon={KIND_ICONS.mall}
          style={[styles.mallButton, onSelect && styles.indented]}
          onPress={() => onOpenMall(mall.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  radio: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  mallButton: { alignSelf: 'flex-start', marginBottom: -SPACING.md },
  indented: { paddingStart: MARK_COLUMN_WIDTH },
});
