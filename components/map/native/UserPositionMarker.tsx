import type { ReactElement } from 'react';

import { UserPositionDot } from '../UserPositionDot';
import { convertToLatLng } from './coordinates';
import { useMarkerState } from './marker-context';
import { RasterizedMarker } from './RasterizedMarker';

/** Used instead of `showsUserLocation`, which would let the map SDK track the device. */
export function UserPositionMarker(): ReactElement | null {
  const { userPosition } = useMarkerState();

  return (
    userPosition && (
      <RasterizedMarker coordinate={convertToLatLng(userPosition)} zIndex={0}>
        <UserPositionDot />
      </RasterizedMarker>
    )
  );
}
