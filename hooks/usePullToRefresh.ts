import { useState } from 'react';

import { useCatalogRefresh } from './useCatalogQueries';

/** Props for a list's refresh control, which spins only for a refresh that the visitor started. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { refresh } = useCatalogRefresh();
  const [refreshing, setRefreshing] = useState(false);

  function handleRefresh(): void {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh: handleRefresh };
}
