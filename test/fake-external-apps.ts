import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

export interface FakeExternalApps {
  /** The URLs that another app accepted. */
  openedUrls: string[];
  /** The URLs that the in-app browser showed. */
  browserUrls: string[];
  sharedMessages: string[];
}

export interface FakeExternalAppsOptions {
  /** No app on the phone opens these URLs. */
  unsupportedUrls?: RegExp;
}

/** Replaces the phone's other apps, its in-app browser and its share sheet. */
export function installFakeExternalApps({
  unsupportedUrls,
}: FakeExternalAppsOptions = {}): FakeExternalApps {
  const apps: FakeExternalApps = { openedUrls: [], browserUrls: [], sharedMessages: [] };
  const isSupported = (url: string): boolean => !unsupportedUrls?.test(url);

  function recordUrl(urls: string[], url: string): void {
    if (!isSupported(url)) throw new Error(`No app opens ${url}`);
    urls.push(url);
  }

  jest.spyOn(Linking, 'canOpenURL').mockImplementation(async (url) => isSupported(url));
  jest.spyOn(Linking, 'openURL').mockImplementation(async (url) => recordUrl(apps.openedUrls, url));
  jest.mocked(openBrowserAsync).mockImplementation(async (url) => {
    recordUrl(apps.browserUrls, url);
    // On iOS, the promise stays pending until the browser is dismissed.
    return new Promise(() => {});
  });
  jest.spyOn(Share, 'share').mockImplementation(async ({ message = '' }) => {
    apps.sharedMessages.push(message);
    return { action: Share.sharedAction };
  });
  return apps;
}
