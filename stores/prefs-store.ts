import { z } from 'zod';

import { createPersistedStore } from './create-persisted-store';

const prefsSchema = z.object({
  language: z.enum(['system', 'ar', 'en']).catch('system'),
  lastDistrictId: z.string().optional().catch(undefined),
  /** The last version downloaded, which is ahead of the cache if it could not be written. */
  lastCatalogVersion: z.number().optional().catch(undefined),
});

export type Prefs = z.infer<typeof prefsSchema>;

const { useStore, hydrate, update } = createPersistedStore<Prefs>({
  storageKey: 'zwara.prefs',
  version: 1,
  schema: prefsSchema,
  initialData: { language: 'system' },
});

export { hydrate as hydratePrefsStore, useStore as usePrefsStore };

export function updatePrefs(fields: Partial<Prefs>): Promise<boolean> {
  return update((prefs) => ({ ...prefs, ...fields }));
}
