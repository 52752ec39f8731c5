import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MallSheet } from '@/components/map/MallSheet';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useSortedBranches } from '@/hooks/useSortedBranches';
import { openPlaceMap } from '@/services/navigation';
import type { Branch } from '@/types/catalog';
import type { Listing } from '@/utils/catalog-index';

import { BranchRow } from './BranchRow';

const COLLAPSED_BRANCH_COUNT = 4;

interface BranchesSectionProps {
  listing: Listing;
  selectedBranch: Branch;
  onSelectBranch: (branch: Branch) => void;
}

export function BranchesSection({
  listing: { place, branches },
  selectedBranch,
  onSelectBranch,
}: BranchesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { sortedBranches, nearestBranch } = useSortedBranches(branches);
  const [isExpanded, setIsExpanded] = useState(false);
  const [openMallId, setOpenMallId] = useState<string>();

  const isChain = branches.length > 1;
  const isCollapsible = branches.length > COLLAPSED_BRANCH_COUNT + 1;
  const visibleBranches = sortedBranches.filter(
    (branch, index) =>
      !isCollapsible || isExpanded || index < COLLAPSED_BRANCH_COUNT || branch === selectedBranch,
  );

  return (
    <Section
      title={isChain ? t('place.branchCount', { count: branches.length }) : t('place.location')}
      action={<TextButton label={t('place.showOnMap')} onPress={() => openPlaceMap(place)} />}
    >
      <ListCard>
        {visibleBranches.map((branch) => (
          <BranchRow
            key={branch.id}
            place={place}
            branch={branch}
            isNearest={branch === nearestBranch}
            isSelected={branch === selectedBranch}
            onSelect={isChain ? () => onSelectBranch(branch) : undefined}
            onOpenMall={setOpenMallId}
          />
        ))}
        {isCollapsible && (
          <TextButton
            label={
              isExpanded
                ? t('place.showFewer')
                : t('place.showAllBranches', { total: branches.length })
            }
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListCard>
      {openMallId && <MallSheet mallId={openMallId} onClose={() => setOpenMallId(undefined)} />}
    </Section>
  );
}
