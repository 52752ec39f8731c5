import {
  onlineManager,
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { AppServices } from '@/services/app-services';
import type { CachedCatalog } from '@/services/catalog/catalog-cache';
import { refreshCatalog } from '@/services/catalog/refresh-catalog';
import { deleteRemovedPlaces } from '@/services/removed-places';

import { useServices } from './useServices';

const CURRENT_CATALOG_KEY = ['catalog', 'current'];
const REFRESH_KEY = ['catalog', 'refresh'];
const REFRESH_INTERVAL_MS = 6 * 60 * 60 * 1000;

export interface CatalogRefresh {
  isRefreshing: boolean;
  /** The phone has no connection, or the last refresh failed. */
  isOffline: boolean;
  refresh: () => Promise<unknown>;
}

/** The cached catalog, or null without one, until a refresh replaces it. */
export function useCurrentCatalog(): UseQueryResult<CachedCatalog | null> {
  const { catalogCache } = useServices();
  return useQuery({
    queryKey: CURRENT_CATALOG_KEY,
    queryFn: () => catalogCache.read(),
    staleTime: 'static',
    retryOnMount: false,
  });
}

async function replaceCatalogIfNewer(client: QueryClient, services: AppServices): Promise<null> {
  const current = client.getQueryData<CachedCatalog | null>(CURRENT_CATALOG_KEY) ?? null;
  const { catalogUrl, catalogCache: cache } = services;
  const catalog = await refreshCatalog({ catalogUrl, cache, current });
  if (catalog) {
    client.setQueryData<CachedCatalog>(CURRENT_CATALOG_KEY, { catalog, hasOutdatedSchema: false });
    if (current) await deleteRemovedPlaces(current.catalog, catalog);
  }
  return null;
}

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

/** Refreshes once the cache has been read, every 6 hours, and on reconnection. */
export function useCatalogRefresh(): CatalogRefresh {
  const services = useServices();
  const isCacheRead = !useCurrentCatalog().isPending;
  const isOnline = useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());

  const { isPending, isFetching, isError, errorUpdateCount, refetch } = useQuery({
    queryKey: REFRESH_KEY,
    queryFn: ({ client }) => replaceCatalogIfNewer(client, services),
    enabled: isCacheRead,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: ({ state }) => (state.status === 'error' ? 'always' : true),
    refetchOnMount: false,
    retryOnMount: false,
  });

  // A query that has never succeeded returns to pending while it is retried.
  const hasFailed = isError || (isPending && errorUpdateCount > 0);
  return {
    isRefreshing: isPending || isFetching,
    isOffline: !isOnline || hasFailed,
    refresh: () => refetch({ cancelRefetch: false }),
  };
}
