import path from 'node:path';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import MapView from 'react-native-maps';
import Supercluster from 'supercluster';

import { DARK_MAP_STYLE } from '@/components/map/native/map-styles';
import { PlacePin } from '@/components/map/PlacePin';
import { FAHAHEEL, SALMIYA, SHARQ } from '@/test/builders';

import {
  buildMarker,
  getNativeMap,
  loadMap,
  pressMarker,
  renderMap,
  renderUnloadedMap,
} from './native-map-driver';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const CAFE = buildMarker('cafe');
const MALL = buildMarker('mall', { kind: 'mall', placeCount: 12, ...FAHAHEEL });

/** "cafe" or "cafe-selected". Android draws a pin from an image, and iOS from a view. */
function getPinStyleName(label: string): string {
  const marker = screen.getByLabelText(label);
  if (Platform.OS === 'android') return path.basename(marker.props.image.testUri, '.png');
  const { kind, isSelected } = marker.findByType(PlacePin).props;
  return isSelected ? `${kind}-selected` : kind;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('markers', () => {
  test('a pin is styled by its kind', () => {
    renderMap({ markers: [buildMarker('bakery', { kind: 'sweet' })] });

    expect(getPinStyleName('bakery')).toBe('sweet');
  });

  test('the selected pin has the larger style', () => {
    const map = renderMap({ markers: [CAFE] });

    map.updateProps({ selectedMarker: CAFE });

    expect(getPinStyleName('cafe')).toBe('cafe-selected');
  });

  test('a marker has a title for the native map to read only while a screen reader is on', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    renderMap({ markers: [CAFE] });
    expect(screen.getByLabelText('cafe').props.title).toBeUndefined();

    await act(async () => {});

    expect(screen.getByLabelText('cafe').props.title).toBe('cafe');
  });

  test('a mall is one badge with its count', () => {
    renderMap({ markers: [MALL] });

    expect(screen.getByLabelText('mall')).toHaveTextContent('12');
  });

  test('a badge stops tracking view changes once it is drawn', () => {
    renderMap({ markers: [MALL] });

    act(() => jest.advanceTimersByTime(500));

    expect(screen.getByLabelText('mall')).toHaveProp('tracksViewChanges', false);
  });

  test('a badge is drawn again when its count changes', () => {
    const map = renderMap({ markers: [MALL] });
    act(() => jest.advanceTimersByTime(500));

    map.updateProps({ markers: [{ ...MALL, placeCount: 3 }] });

    expect(screen.getByLabelText('mall')).toHaveProp('tracksViewChanges', true);
  });

  test("the user's position is drawn, and does not cluster with a pin", () => {
    renderMap({ markers: [CAFE], userPosition: SALMIYA });

    expect(screen.getByTestId('user-position')).toBeOnTheScreen();
    expect(screen.getByLabelText('cafe')).toBeOnTheScreen();
  });

  test('only a new markers array rebuilds the cluster index', () => {
    const map = renderMap({ markers: [CAFE] });
    const loadIndex = jest.spyOn(Supercluster.prototype, 'load');

    map.updateProps({ selectedMarker: CAFE, userPosition: SHARQ, onMarkerPress: jest.fn() });
    expect(loadIndex).not.toHaveBeenCalled();

    map.updateProps({ markers: [MALL] });
    expect(loadIndex).toHaveBeenCalledTimes(1);
  });
});

describe('presses', () => {
  test.each([CAFE, MALL])('a press reports the $kind marker', (marker) => {
    const map = renderMap({ markers: [CAFE, MALL] });

    pressMarker(marker.label);

    expect(map.onMarkerPress).toHaveBeenCalledWith(marker);
  });

  test('a map press that accompanies a marker press is ignored', () => {
    const map = renderMap({ markers: [CAFE] });

    pressMarker('cafe');
    act(() => jest.advanceTimersByTime(350));
    fireEvent.press(getNativeMap());

    expect(map.onMapPress).not.toHaveBeenCalled();
  });

  test('a later map press is reported', () => {
    const map = renderMap({ markers: [CAFE] });

    pressMarker('cafe');
    act(() => jest.advanceTimersByTime(1000));
    fireEvent.press(getNativeMap());

    expect(map.onMapPress).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  test('the camera does not move until the map has loaded', () => {
    const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates');

    renderUnloadedMap({ cameraTargets: [SHARQ] });
    expect(fitToCoordinates).not.toHaveBeenCalled();

    loadMap();
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('the insets become padding only after the map has loaded', () => {
    renderUnloadedMap({ insets: { top: 100, bottom: 140 } });
    expect(getNativeMap()).not.toHaveProp('mapPadding', expect.anything());

    loadMap();
    expect(getNativeMap()).toHaveProp('mapPadding', { top: 100, bottom: 140, left: 0, right: 0 });
  });

  test('the camera fits new targets', () => {
    const map = renderMap({});
    const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates');

    map.updateProps({ cameraTargets: [SHARQ, FAHAHEEL] });

    expect(fitToCoordinates.mock.lastCall?.[0]).toEqual([
      { latitude: expect.closeTo(29.082, 5), longitude: expect.closeTo(47.986, 5) },
      { latitude: expect.closeTo(29.382, 5), longitude: expect.closeTo(48.13, 5) },
    ]);
  });

  test('a single target is shown with its neighborhood', () => {
    const map = renderMap({});
    const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates');

    map.updateProps({ cameraTargets: [SALMIYA] });

    expect(fitToCoordinates.mock.lastCall?.[0]).toMatchObject([
      { longitude: expect.closeTo(48.07, 5) },
      { longitude: expect.closeTo(48.082, 5) },
    ]);
  });

  test('selecting a pin does not move the camera', () => {
    const map = renderMap({ markers: [CAFE] });
    const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates');

    map.updateProps({ selectedMarker: CAFE, insets: { top: 100, bottom: 140 } });

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });
});

test('the dark scheme uses the dark map style', () => {
  renderMap({ isDark: true });

  expect(getNativeMap()).toHaveProp('customMapStyleString', JSON.stringify(DARK_MAP_STYLE));
});
