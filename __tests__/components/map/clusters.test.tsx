import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import MapView from 'react-native-maps';
import Supercluster from 'supercluster';

import { getClusterMembers } from '@/components/map/native/cluster-index';
import type { PlaceMarkerProps } from '@/components/map/native/PlaceMarker';
import { FAHAHEEL, SALMIYA, SHARQ } from '@/test/builders';
import type { MapMarker } from '@/types/map';

import {
  buildMarker,
  countMountedMarkers,
  moveCamera,
  pressMarker,
  renderMap,
} from './native-map-driver';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const DEGREES_PER_METER = 1 / 111_000;
const ZOOM_LEVELS = [6, 8, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21];

function buildMarkerNorthOfSalmiya(id: string, meters: number): MapMarker {
  return buildMarker(id, { lat: SALMIYA.lat + meters * DEGREES_PER_METER });
}

/** Scatters markers within 3 km of three district centers. */
function generateMarkers(markerCount: number): MapMarker[] {
  const offset = fc.integer({ min: -3000, max: 3000 }).map((meters) => meters * DEGREES_PER_METER);
  const position = fc.tuple(fc.constantFrom(SALMIYA, SHARQ, FAHAHEEL), offset, offset);
  return fc
    .sample(position, { numRuns: markerCount, seed: 1, unbiased: true })
    .map(([center, latOffset, lngOffset], index) =>
      buildMarker(`branch-${index}`, { lat: center.lat + latOffset, lng: center.lng + lngOffset }),
    );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('counts', () => {
  test('a cluster of a 12-place mall and one cafe reads 13', () => {
    const mall = buildMarker('mall', { kind: 'mall', placeCount: 12 });

    renderMap({ markers: [mall, buildMarkerNorthOfSalmiya('cafe', 200)] });

    expect(screen.getByLabelText('13 places')).toHaveTextContent('13');
  });

  test('a cluster counts more than 10 members', () => {
    const markers = Array.from({ length: 25 }, (_, index) => buildMarker(`cafe-${index}`));

    renderMap({ markers });

    expect(screen.getByLabelText('25 places')).toBeOnTheScreen();
  });

  test('a cluster is recounted when the markers change', () => {
    const map = renderMap({ markers: generateMarkers(200) });

    map.updateProps({ markers: [buildMarker('first'), buildMarker('second')] });

    expect(screen.getByLabelText(/places/)).toHaveTextContent('2');
  });

  test('no marker remains when the markers become empty', () => {
    const map = renderMap({ markers: generateMarkers(200) });

    map.updateProps({ markers: [] });

    expect(countMountedMarkers()).toBe(0);
  });

  test('a cluster id from another index has no members', () => {
    expect(getClusterMembers(new Supercluster<PlaceMarkerProps>().load([]), 1234)).toEqual([]);
  });
});

describe('presses', () => {
  test('a cluster of separate branches zooms to them', () => {
    renderMap({ markers: [buildMarker('south'), buildMarkerNorthOfSalmiya('north', 222)] });
    const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates');

    pressMarker('2 places');

    expect(fitToCoordinates.mock.lastCall?.[0]).toMatchObject([
      { latitude: expect.closeTo(29.333, 5) },
      { latitude: expect.closeTo(29.335, 5) },
    ]);
  });

  test('zooming in replaces a cluster with its pins', () => {
    renderMap({ markers: [buildMarker('south'), buildMarkerNorthOfSalmiya('north', 222)] });

    moveCamera(SALMIYA, 17);

    expect(screen.getAllByLabelText(/south|north/)).toHaveLength(2);
  });

  test.each(ZOOM_LEVELS)('two branches at one coordinate are listed at zoom %d', (zoom) => {
    const markers = [buildMarker('first'), buildMarker('second')];
    const map = renderMap({ markers });
    moveCamera(SALMIYA, zoom);

    pressMarker('2 places');

    expect(map.onCoincidentMarkersPress).toHaveBeenCalledWith(markers);
  });

  test('the second coincident group lists exactly its own branches', () => {
    const firstGroup = ['a', 'b', 'c'].map((id) => buildMarker(id));
    const secondGroup = ['d', 'e'].map((id) => buildMarker(id, FAHAHEEL));
    const map = renderMap({ markers: [...firstGroup, ...secondGroup] });

    pressMarker('3 places');
    pressMarker('2 places');

    expect(map.onCoincidentMarkersPress).toHaveBeenLastCalledWith(secondGroup);
  });

  test('branches 3 m apart are listed', () => {
    const markers = [buildMarker('south'), buildMarkerNorthOfSalmiya('north', 3)];
    const map = renderMap({ markers });

    pressMarker('2 places');

    expect(map.onCoincidentMarkersPress).toHaveBeenCalledWith(markers);
  });

  test('branches that still cluster at the maximum zoom are listed', () => {
    const markers = [buildMarker('south'), buildMarkerNorthOfSalmiya('north', 13)];
    const map = renderMap({ markers });
    moveCamera(SALMIYA, 19.8);

    pressMarker('2 places');

    expect(map.onCoincidentMarkersPress).toHaveBeenCalledWith(markers);
  });
});

test('fewer than 150 of 1,628 markers are mounted at any zoom', () => {
  renderMap({ markers: generateMarkers(1628) });

  const mountedCounts = ZOOM_LEVELS.map((zoom) => {
    moveCamera(SALMIYA, zoom + 0.5);
    return countMountedMarkers();
  });

  expect(Math.max(...mountedCounts)).toBeLessThan(150);
});
