import type { Branch } from '@/types/catalog';

import type { Listing } from './catalog-index';

/** These go to one branch. */
export type BranchAction = 'directions' | 'call' | 'whatsapp' | 'callToBook';
/** These open a link that belongs to the whole place. */
export type LinkAction = 'menu' | 'book';
export type PlaceAction = BranchAction | LinkAction;

/** The branches that have the data for `action`. */
export function getActionBranches(branches: Branch[], action: BranchAction): Branch[] {
  if (action === 'directions') return branches;
  return branches.filter((branch) => (action === 'whatsapp' ? branch.whatsapp : branch.phone));
}

export function getBookingAction({ place, branches }: Listing): 'book' | 'callToBook' | undefined {
  if (!place.bookable) return undefined;
  if (place.bookingUrl) return 'book';
  return getActionBranches(branches, 'callToBook').length > 0 ? 'callToBook' : undefined;
}

/** The actions that a place has the data for, in the order of the action row. */
export function getAvailableActions(listing: Listing): PlaceAction[] {
  const { place, branches } = listing;
  const actions: PlaceAction[] = ['directions'];
  if (place.menuUrl) actions.push('menu');
  if (getActionBranches(branches, 'call').length > 0) actions.push('call');
  if (getActionBranches(branches, 'whatsapp').length > 0) actions.push('whatsapp');

  const bookingAction = getBookingAction(listing);
  return bookingAction ? [...actions, bookingAction] : actions;
}
