import { act } from '@testing-library/react-native';
import type * as ExpoLinking from 'expo-linking';
import { Linking } from 'react-native';

import { flushUpdates } from './device';
import { type App, renderApp, type RenderAppOptions } from './render-app';

/** The router drops the scheme and host of an `initialUrl`. Given null, it asks the system. */
const SYSTEM_URL = null as unknown as string;
/** What the system reports when the app is opened from its icon. */
export const ICON_LAUNCH_URL = 'zwara:///';

const urlListeners = new Set<ExpoLinking.URLListener>();

function installSystemLinks(launchUrl: string): void {
  process.env.EXPO_PUBLIC_GUIDE_HOST = 'guide.example';
  // expo-router's testing library has replaced this module with a copy that never reports a link.
  const expoLinking = jest.requireMock<typeof ExpoLinking>('expo-linking');
  jest.spyOn(expoLinking, 'addEventListener').mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    const subscription = { remove: () => void urlListeners.delete(listener) };
    return subscription as ReturnType<typeof ExpoLinking.addEventListener>;
  });
  // The router reads the first on iOS and the second on Android.
  jest.spyOn(expoLinking, 'getLinkingURL').mockReturnValue(launchUrl);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
}

/** Launches the app as a tap on `url` does. The guide's host is guide.example. */
export function renderAppFromLink(url: string, options: RenderAppOptions = {}): Promise<App> {
  installSystemLinks(url);
  return renderApp({ ...options, initialUrl: SYSTEM_URL });
}

/** A launch or a reload in which the system reports `url`. */
export function relaunchFromLink(app: App, url: string): Promise<void> {
  installSystemLinks(url);
  return app.relaunch(SYSTEM_URL);
}

/** Hands `url` to an app that `renderAppFromLink` launched. */
export async function receiveLink(url: string): Promise<void> {
  await act(async () => urlListeners.forEach((listener) => listener({ url })));
  await flushUpdates();
}
