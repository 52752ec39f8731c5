import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { PlaceMap } from '@/components/map/PlaceMap';
import { useCatalog } from '@/hooks/useCatalog';

export default function PlaceMapScreen(): ReactElement {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const listing = useCatalog().listingsByPlaceId.get(placeId);
  return listing ? <PlaceMap listing={listing} /> : <NotFoundScreen />;
}
