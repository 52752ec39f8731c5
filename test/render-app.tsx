import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales, type Locale } from 'expo-localization';
import { renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/app-services';
import type { CatalogCache } from '@/services/catalog/catalog-cache';
import type { Catalog } from '@/types/catalog';
import type { Language } from '@/types/language';

import { buildCatalog, parseKuwaitTime } from './builders';
import { flushUpdates, installDeviceEvents } from './device';
import { createFakeDirectionService, type FakeDirectionService } from './fake-direction-service';
import { CATALOG_URL, type FakeFeed, installFakeFeed } from './fake-feed';
import {
  createFakeLocationService,
  type FakeLocationService,
  type FakeLocationState,
} from './fake-location-service';
import { createFakeMapView, type FakeMapView } from './fake-map-view';
import { createMemoryCatalogCache } from './memory-catalog-cache';
import { resetStores } from './reset-stores';

export const THURSDAY_EVENING = '2027-01-07T20:00';

export interface RenderAppOptions {
  /** What the feed serves. */
  catalog?: Catalog;
  feedAvailability?: FakeFeed['availability'];
  cachedCatalog?: Catalog;
  /** `YYYY-MM-DDTHH:mm` in Kuwait time. */
  time?: string;
  /** The language of the phone, which also sets the direction at launch. */
  systemLanguage?: Language;
  location?: Partial<FakeLocationState>;
  /** AsyncStorage's content at launch. */
  storage?: Record<string, string>;
  initialUrl?: string;
  services?: Partial<AppServices>;
}

export interface App {
  feed: FakeFeed;
  cache: CatalogCache;
  location: FakeLocationService;
  direction: FakeDirectionService;
  map: FakeMapView;
  /** Ends the app and launches it again, with what it stored. */
  relaunch: (initialUrl?: string) => Promise<void>;
}

/** Launches the real routes on a fresh install, with only the device and the network faked. */
export async function renderApp(options: RenderAppOptions = {}): Promise<App> {
  const { catalog = buildCatalog(), systemLanguage = 'en' } = options;
  jest.useFakeTimers({ now: parseKuwaitTime(options.time ?? THURSDAY_EVENING) });
  jest.mocked(getLocales).mockReturnValue([{ languageCode: systemLanguage } as Locale]);
  installDeviceEvents();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(options.storage ?? {}));

  const feed = installFakeFeed(catalog, options.feedAvailability ?? 'up');
  const cache = createMemoryCatalogCache(options.cachedCatalog);
  const location = createFakeLocationService(options.location);
  const direction = createFakeDirectionService(systemLanguage === 'ar');
  const map = createFakeMapView();
  const services: AppServices = {
    catalogUrl: CATALOG_URL,
    catalogCache: cache,
    location,
    direction,
    MapView: map.MapView,
    ...options.services,
  };

  async function launch(initialUrl = '/'): Promise<void> {
    resetStores();
    direction.applyDirection();
    renderRouter('./app', {
      initialUrl,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    await flushUpdates();
  }

  await launch(options.initialUrl);
  return {
    feed,
    cache,
    location,
    direction,
    map,
    async relaunch(initialUrl) {
      screen.unmount();
      await launch(initialUrl);
    },
  };
}
