import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates } from './device';

/** Presses the one control with this accessible name and role. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function openTab(name: string): Promise<void> {
  return press(name, 'tab');
}

type Element = ReturnType<typeof screen.getByTestId>;

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getListIndex(element: Element | null): number {
  if (!element) return -1;
  const { index, layout } = element.props;
  return layout && typeof index === 'number' ? index : getListIndex(element.parent);
}

/** The accessible labels of the place cards and rows on screen, as "name · details · …". */
export function getPlaceLabels(): string[] {
  return screen
    .queryAllByTestId('place-link')
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map((link) => link.props.accessibilityLabel as string);
}

export function getPlaceNames(): string[] {
  return getPlaceLabels().map((label) => label.split(' · ')[0]);
}

/** Types in the search field, and waits out its debounce. */
export async function typeQuery(text: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(150);
}

/** Types in the search field, and presses the keyboard's Search key. */
export async function submitQuery(text: string): Promise<void> {
  await typeQuery(text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await flushUpdates();
}
