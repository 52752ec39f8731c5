import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './device';

/** Presses the one control with this accessible name and role. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function openTab(name: string): Promise<void> {
  return press(name, 'tab');
}

/** The accessible labels of the place cards and rows on screen, as "name · details · …". */
export function getPlaceLabels(): string[] {
  return screen
    .queryAllByTestId('place-link')
    .map((link) => link.props.accessibilityLabel as string);
}

export function getPlaceNames(): string[] {
  return getPlaceLabels().map((label) => label.split(' · ')[0]);
}
