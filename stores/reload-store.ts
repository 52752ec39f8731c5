import { z } from 'zod';

import { createPersistedStore } from './create-persisted-store';

/** What has to outlive the reload that changes the layout direction. */
const reloadStateSchema = z.object({
  /** Prevents a loop where the reload does not change the direction. */
  lastReloadLanguage: z.enum(['ar', 'en']).nullable().catch(null),
  /** The system hands the link that launched the app to every reload. */
  shouldIgnoreInitialLink: z.boolean().catch(false),
});

type ReloadState = z.infer<typeof reloadStateSchema>;

const { useStore, hydrate, update } = createPersistedStore<ReloadState>({
  storageKey: 'zwara.reload',
  version: 1,
  schema: reloadStateSchema,
  initialData: { lastReloadLanguage: null, shouldIgnoreInitialLink: false },
});

export { hydrate as hydrateReloadStore, useStore as useReloadStore };

export function updateReloadState(fields: Partial<ReloadState>): Promise<boolean> {
  return update((state) => ({ ...state, ...fields }));
}

/** Reads `shouldIgnoreInitialLink` and resets it. */
export async function consumeIgnoreInitialLinkFlag(): Promise<boolean> {
  await hydrate();
  const { shouldIgnoreInitialLink } = useStore.getState().data;
  if (shouldIgnoreInitialLink) await updateReloadState({ shouldIgnoreInitialLink: false });
  return shouldIgnoreInitialLink;
}
