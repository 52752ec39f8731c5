import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { Coordinates } from '@/types/catalog';
import {
  buildAppleMapsUrl,
  buildCallUrl,
  buildGeoUrl,
  buildWebMapUrl,
  buildWhatsAppUrl,
} from '@/utils/action-urls';

// Each function rejects when nothing opens. Its error can contain the URL, so never report it.

export async function openDirections(destination: Coordinates, label: string): Promise<void> {
  const buildUrl = Platform.OS === 'ios' ? buildAppleMapsUrl : buildGeoUrl;
  try {
    await Linking.openURL(buildUrl(destination, label));
  } catch {
    await Linking.openURL(buildWebMapUrl(destination));
  }
}

export async function openDialer(phone: string): Promise<void> {
  await Linking.openURL(buildCallUrl(phone));
}

export async function openWhatsApp(phone: string): Promise<void> {
  // A browser would accept the wa.me link, so only the app's own scheme shows that it is installed.
  if (!(await Linking.canOpenURL('whatsapp://send'))) throw new Error('WhatsApp is not installed');
  await Linking.openURL(buildWhatsAppUrl(phone));
}

export async function openInAppBrowser(url: string): Promise<void> {
  await openBrowserAsync(url);
}
