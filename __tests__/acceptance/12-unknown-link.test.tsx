import { screen } from '@testing-library/react-native';

import { press } from '@/test/interactions';
import { ICON_LAUNCH_URL, receiveLink, renderAppFromLink } from '@/test/system-links';

const UNKNOWN_LINK = 'https://guide.example/place/no-such-place';

test('an unknown slug that launches the app shows "Place not found"', async () => {
  await renderAppFromLink(UNKNOWN_LINK);

  expect(screen.getByRole('heading', { name: 'Place not found' })).toBeOnTheScreen();
});

test('an unknown slug that reaches the running app shows "Place not found"', async () => {
  await renderAppFromLink(ICON_LAUNCH_URL);

  await receiveLink(UNKNOWN_LINK);

  expect(screen.getByRole('heading', { name: 'Place not found' })).toBeOnTheScreen();
});

test('the Home button leads Home', async () => {
  await renderAppFromLink(UNKNOWN_LINK);

  await press('Home');

  expect(screen.getByText('Where to tonight?')).toBeOnTheScreen();
});
