import { screen } from '@testing-library/react-native';

import { SHARQ } from '@/test/builders';

import { renderMap, renderUnloadedMap } from './native-map-driver';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

beforeEach(() => jest.useFakeTimers());

test('a loaded map stays mounted while it is hidden', () => {
  renderMap({}).updateProps({ isVisible: false });

  expect(screen.getByTestId('native-map')).toBeOnTheScreen();
});

test('a map that is hidden before it has loaded is unmounted', () => {
  renderUnloadedMap({}).updateProps({ isVisible: false });

  expect(screen.queryByTestId('native-map')).toBeNull();
});

test('a hidden map is unmounted when its camera targets change', () => {
  renderMap({}).updateProps({ isVisible: false, cameraTargets: [SHARQ] });

  expect(screen.queryByTestId('native-map')).toBeNull();
});
