import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Sheet } from '@/components/ui/Sheet';
import { SheetTitle } from '@/components/ui/SheetTitle';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import { useLocalization } from '@/hooks/useLocalization';
import { useSortedBranches } from '@/hooks/useSortedBranches';
import type { Branch, Place } from '@/types/catalog';

import { BranchSummary } from './BranchSummary';

/** With more, the confirm button has to be pinned to stay in view. */
const MAX_FITTED_BRANCHES = 3;

interface BranchPickerSheetProps {
  place: Place;
  /** Those that the visitor can choose from. */
  branches: Branch[];
  /** Preselected if it is one of `branches`. Otherwise the nearest is. */
  preferredBranch: Branch;
  confirmLabel: string;
  confirmIcon?: LucideIcon;
  onConfirm: (branch: Branch) => void;
  onClose: () => void;
}

export function BranchPickerSheet({
  place,
  branches,
  preferredBranch,
  confirmLabel,
  confirmIcon,
  onConfirm,
  onClose,
}: BranchPickerSheetProps): ReactElement {
  const { t, getName } = useLocalization();
  const { sortedBranches, nearestBranch } = useSortedBranches(branches);
  const [chosenBranch, setChosenBranch] = useState<Branch>();

  const listedBranches = [
    ...sortedBranches.filter((branch) => branch === preferredBranch),
    ...sortedBranches.filter((branch) => branch !== preferredBranch),
  ];
  const selectedBranch = chosenBranch ?? listedBranches[0];

  function handleConfirm(): void {
    onClose();
    if (selectedBranch) onConfirm(selectedBranch);
  }

  return (
    <Sheet
      height={branches.length > MAX_FITTED_BRANCHES ? '85%' : undefined}
      header={<SheetTitle title={t('place.whichBranch')} subtitle={getName(place)} />}
      footer={<Button label={confirmLabel} icon={confirmIcon} onPress={handleConfirm} />}
      onClose={onClose}
    >
      <ListCard>
        {listedBranches.map((branch) => (
          <Touchable
            key={branch.id}
            role="radio"
            aria-checked={branch === selectedBranch}
            style={styles.row}
            onPress={() => setChosenBranch(branch)}
          >
            <BranchSummary branch={branch} isNearest={branch === nearestBranch} />
            <SelectionMark isSelected={branch === selectedBranch} />
          </Touchable>
        ))}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
});
