import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { PlaceMap } from '@/components/map/PlaceMap';
import { PlaceDetail } from '@/components/place-detail/PlaceDetail';
import { PlaceSkeleton } from '@/components/place-detail/PlaceSkeleton';
import { useCatalog } from '@/hooks/useCatalog';
import { useCatalogRefresh } from '@/hooks/useCatalogQueries';
import { findListingBySlug } from '@/utils/catalog-index';

/** A running refresh may still bring the place. */
function MissingPlace(): ReactElement {
  return useCatalogRefresh().isRefreshing ? <PlaceSkeleton /> : <NotFoundScreen />;
}

export default function PlaceScreen(): ReactElement {
  const { slug, branchId } = useLocalSearchParams<{ slug: string; branchId?: string }>();
  const listing = findListingBySlug(useCatalog(), slug);

  if (!listing) return <MissingPlace />;
  if (listing.place.kind === 'mall') return <PlaceMap key={slug} listing={listing} />;
  return <PlaceDetail key={slug} listing={listing} initialBranchId={branchId} />;
}
