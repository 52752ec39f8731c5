import AsyncStorage from '@react-native-async-storage/async-storage';

export const SAVED_KEY = 'zwara.saved';
const RECENT_KEY = 'zwara.recent';

function serializeState(state: object): string {
  return JSON.stringify({ version: 1, state });
}

/** AsyncStorage's content with `placeIds` saved, newest first. */
export function buildSavedStorage(placeIds: string[]): Record<string, string> {
  const places = placeIds.map((placeId, index) => ({ placeId, savedAt: placeIds.length - index }));
  return { [SAVED_KEY]: serializeState({ places }) };
}

/** AsyncStorage's content with `placeIds` viewed and `texts` searched for, newest first. */
export function buildRecentStorage(
  placeIds: string[],
  texts: string[] = [],
): Record<string, string> {
  const views = placeIds.map((placeId, index) => ({ placeId, viewedAt: placeIds.length - index }));
  const queries = texts.map((text, index) => ({ text, at: texts.length - index }));
  return { [RECENT_KEY]: serializeState({ views, queries }) };
}

async function readPlaceIds(storageKey: string, listName: string): Promise<string[]> {
  const text = await AsyncStorage.getItem(storageKey);
  const entries: { placeId: string }[] = text === null ? [] : JSON.parse(text).state[listName];
  return entries.map(({ placeId }) => placeId);
}

export function readSavedPlaceIds(): Promise<string[]> {
  return readPlaceIds(SAVED_KEY, 'places');
}

export function readViewedPlaceIds(): Promise<string[]> {
  return readPlaceIds(RECENT_KEY, 'views');
}
