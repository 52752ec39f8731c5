import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

const SCHEME = 'whatsapp';

const withIosQuery: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const schemes = mod.modResults.LSApplicationQueriesSchemes ?? [];
    mod.modResults.LSApplicationQueriesSchemes = [...new Set([...schemes, SCHEME])];
    return mod;
  });

const withAndroidQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const isDeclared = manifest.queries
      .flatMap((query) => query.intent ?? [])
      .flatMap((intent) => intent.data ?? [])
      .some((data) => data.$['android:scheme'] === SCHEME);

    if (!isDeclared) {
      manifest.queries.push({
        intent: [
          {
            action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
            data: [{ $: { 'android:scheme': SCHEME } }],
          },
        ],
      });
    }
    return mod;
  });

/** Declares WhatsApp's URL scheme, without which `canOpenURL` cannot detect the app. */
export const withWhatsAppQuery: ConfigPlugin = (config) => withAndroidQuery(withIosQuery(config));
