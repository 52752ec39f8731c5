import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ACTION_ICONS } from '@/constants/action-icons';
import { useExternalActions } from '@/hooks/useExternalActions';
import type { Branch } from '@/types/catalog';
import type { Listing } from '@/utils/catalog-index';
import { type BranchAction, getActionBranches, type PlaceAction } from '@/utils/place-actions';

import { BranchPickerSheet } from './BranchPickerSheet';

interface PlaceActionHandlerProps {
  /** With all the branches of the place. */
  listing: Listing;
  selectedBranch: Branch;
  children: (runAction: (action: PlaceAction) => void) => ReactNode;
}

/** Runs a place's actions for the buttons in `children`, and first asks a chain's branch. */
export function PlaceActionHandler({
  listing: { place, branches },
  selectedBranch,
  children,
}: PlaceActionHandlerProps): ReactElement {
  const { t } = useTranslation();
  const { runBranchAction, openLink } = useExternalActions();
  const [pendingAction, setPendingAction] = useState<BranchAction>();

  function runAction(action: PlaceAction): void {
    if (action === 'menu' || action === 'book') {
      const url = action === 'menu' ? place.menuUrl : place.bookingUrl;
      const phone = selectedBranch.phone ?? branches.find((branch) => branch.phone)?.phone;
      if (url) openLink(action, url, phone);
    } else if (branches.length > 1) {
      setPendingAction(action);
    } else {
      runBranchAction(action, place, selectedBranch);
    }
  }

  return (
    <>
      {children(runAction)}
      {pendingAction && (
        <BranchPickerSheet
          place={place}
          branches={getActionBranches(branches, pendingAction)}
          preferredBranch={selectedBranch}
          confirmLabel={t(`actions.${pendingAction}`)}
          confirmIcon={ACTION_ICONS[pendingAction]}
          onConfirm={(branch) => runBranchAction(pendingAction, place, branch)}
          onClose={() => setPendingAction(undefined)}
        />
      )}
    </>
  );
}
