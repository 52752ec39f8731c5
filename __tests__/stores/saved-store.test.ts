import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  addSavedPlace,
  hydrateSavedStore,
  removeAllSavedPlaces,
  removeSavedPlaces,
  useSavedStore,
} from '@/stores/saved-store';
import { resetStores } from '@/test/reset-stores';
import { buildSavedStorage, readSavedPlaceIds, SAVED_KEY } from '@/test/stored-entries';

const DHOW = { placeId: 'dhow', savedAt: 100 };
const MAKI = { placeId: 'maki', savedAt: 200 };

function getLoadedPlaceIds(): string[] {
  return useSavedStore.getState().data.places.map(({ placeId }) => placeId);
}

function failNextRead(): void {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Storage is locked'));
}

function failNextWrite(): void {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  resetStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(buildSavedStorage(['sidra', 'bunn'])));
});

test('a place that is saved again is stored once, as the newest', async () => {
  await hydrateSavedStore();

  await addSavedPlace({ placeId: 'bunn', savedAt: 100 });

  expect(await readSavedPlaceIds()).toEqual(['bunn', 'sidra']);
});

describe('before hydration', () => {
  test('a save is added to the stored places', async () => {
    await addSavedPlace(DHOW);

    expect(await readSavedPlaceIds()).toEqual(['dhow', 'sidra', 'bunn']);
  });

  test('a removal takes only its own place', async () => {
    await removeSavedPlaces((placeId) => placeId === 'sidra');

    expect(await readSavedPlaceIds()).toEqual(['bunn']);
  });

  test('saves made during the read are all kept', async () => {
    await Promise.all([hydrateSavedStore(), addSavedPlace(DHOW), addSavedPlace(MAKI)]);

    expect(await readSavedPlaceIds()).toEqual(['maki', 'dhow', 'sidra', 'bunn']);
  });
});

describe('after a failed read', () => {
  beforeEach(async () => {
    failNextRead();
    await hydrateSavedStore();
  });

  test('a save reads again, and is added to the stored places', async () => {
    await addSavedPlace(DHOW);

    expect(await readSavedPlaceIds()).toEqual(['dhow', 'sidra', 'bunn']);
  });

  test('a save whose own read fails too overwrites nothing', async () => {
    failNextRead();

    expect(await addSavedPlace(DHOW)).toBe(false);
    expect(await readSavedPlaceIds()).toEqual(['sidra', 'bunn']);
  });

  test('a save whose own read fails too is stored once a read succeeds', async () => {
    failNextRead();
    await addSavedPlace(DHOW);

    await hydrateSavedStore();

    expect(await readSavedPlaceIds()).toEqual(['dhow', 'sidra', 'bunn']);
  });

  test('"delete all" keeps the places that were never loaded', async () => {
    await removeAllSavedPlaces();

    expect(await readSavedPlaceIds()).toEqual(['sidra', 'bunn']);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    await hydrateSavedStore();
    failNextWrite();
  });

  test('resolves to false, and leaves the stored places', async () => {
    expect(await addSavedPlace(DHOW)).toBe(false);
    expect(await readSavedPlaceIds()).toEqual(['sidra', 'bunn']);
  });

  test('is made up for by the next write', async () => {
    await addSavedPlace(DHOW);

    await addSavedPlace(MAKI);

    expect(await readSavedPlaceIds()).toEqual(['maki', 'dhow', 'sidra', 'bunn']);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"state":{"places":[{"placeId":"sidra"'],
  ['JSON of the wrong shape', '{"version":1,"state":{"places":"sidra"}}'],
])('%s', (_description, corruptText) => {
  beforeEach(() => AsyncStorage.setItem(SAVED_KEY, corruptText));

  test('does not prevent saving', async () => {
    await addSavedPlace(DHOW);

    expect(await readSavedPlaceIds()).toEqual(['dhow']);
  });

  test('is kept under a backup key', async () => {
    await addSavedPlace(DHOW);

    expect(await AsyncStorage.getItem('zwara.saved.corrupt')).toBe(corruptText);
  });

  test('is not overwritten when the backup fails', async () => {
    failNextWrite();

    await addSavedPlace(DHOW);

    expect(await AsyncStorage.getItem(SAVED_KEY)).toBe(corruptText);
  });
});

test.each([null, 'sidra', { placeId: 7, savedAt: 150 }, { savedAt: 150 }])(
  'the corrupt entry %j does not cost the others',
  async (corruptEntry) => {
    const state = { places: [MAKI, corruptEntry, DHOW] };
    await AsyncStorage.setItem(SAVED_KEY, JSON.stringify({ version: 1, state }));

    await hydrateSavedStore();

    expect(getLoadedPlaceIds()).toEqual(['maki', 'dhow']);
  },
);

test.each([
  '{"version":2,"state":{"lists":[{"placeIds":["sidra"]}]}}',
  '{"version":2,"lists":[{"placeIds":["sidra"]}]}',
])('the newer version %s is never overwritten', async (newerText) => {
  await AsyncStorage.setItem(SAVED_KEY, newerText);
  await hydrateSavedStore();

  expect(await addSavedPlace(DHOW)).toBe(false);
  expect(await AsyncStorage.getItem(SAVED_KEY)).toBe(newerText);
});
