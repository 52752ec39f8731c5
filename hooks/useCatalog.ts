import { createContext, useContext } from 'react';

import type { CatalogIndex } from '@/utils/catalog-index';

export const CatalogContext = createContext<CatalogIndex | null>(null);

/** Screens render only once a catalog has loaded. */
export function useCatalog(): CatalogIndex {
  const catalogIndex = useContext(CatalogContext);
  if (!catalogIndex) throw new Error('useCatalog was called outside CatalogContext');
  return catalogIndex;
}
