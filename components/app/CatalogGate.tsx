import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Portal } from 'react-native-paper';

import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { CatalogContext } from '@/hooks/useCatalog';
import { useCatalogRefresh, useCurrentCatalog } from '@/hooks/useCatalogQueries';
import { buildCatalogIndex } from '@/utils/catalog-index';

import { ConnectScreen } from './ConnectScreen';

interface CatalogGateProps {
  children: ReactNode;
}

/** Renders its children once there is a catalog: from the cache, or else from the feed. */
export function CatalogGate({ children }: CatalogGateProps): ReactElement | null {
  const { data, isPending: isReadingCache } = useCurrentCatalog();
  const { isRefreshing, refresh } = useCatalogRefresh();
  const catalog = data?.catalog;
  const catalogIndex = useMemo(() => catalog && buildCatalogIndex(catalog), [catalog]);

  useEffect(() => {
    if (!isReadingCache) hideSplashScreen();
  }, [isReadingCache]);

  if (isReadingCache) return null;
  if (!catalogIndex) return isRefreshing ? <HomeSkeleton /> : <ConnectScreen onRetry={refresh} />;
  return (
    <CatalogContext value={catalogIndex}>
      {/* Sheets render in this host, so that they can read the catalog. */}
      <Portal.Host>{children}</Portal.Host>
    </CatalogContext>
  );
}
