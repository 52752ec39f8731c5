import { useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { default as MapView, Region } from 'react-native-maps';

import type { Coordinates } from '@/types/catalog';
import { getCameraBounds, getClusterZoomBounds, type MapBounds } from '@/utils/map-camera';

import { convertToRegion, getCorners } from './coordinates';

const EDGE_PADDING = { top: 44, right: 44, bottom: 44, left: 44 };

interface MapCamera {
  /** Android throws if the camera or the padding changes before the map has loaded and has a size. */
  isReady: boolean;
  /** Returns false, leaving the camera as it is, if zooming cannot separate `members`. */
  zoomToCluster: (members: Coordinates[]) => boolean;
  mapProps: {
    initialRegion: Region;
    mapRef: (map: unknown) => void;
    onLayout: (event: LayoutChangeEvent) => void;
    onMapReady: () => void;
    onRegionChangeComplete: (region: Region) => void;
  };
}

/** Keeps the camera on `cameraTargets`. Pass `mapProps` to the clustered map. */
export function useMapCamera(
  cameraTargets: Coordinates[],
  onFit: (targets: Coordinates[]) => void,
): MapCamera {
  const [initialRegion] = useState(() => convertToRegion(getCameraBounds(cameraTargets)));
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const mapRef = useRef<MapView | null>(null);
  const regionRef = useRef(initialRegion);
  const isReady = isLoaded && hasSize;

  const fitBounds = useCallback((bounds: MapBounds) => {
    mapRef.current?.fitToCoordinates(getCorners(bounds), { edgePadding: EDGE_PADDING });
  }, []);

  useEffect(() => {
    if (isReady) {
      fitBounds(getCameraBounds(cameraTargets));
      onFit(cameraTargets);
    }
  }, [cameraTargets, fitBounds, isReady, onFit]);

  function zoomToCluster(members: Coordinates[]): boolean {
    const bounds = getClusterZoomBounds(members, regionRef.current.longitudeDelta);
    if (bounds) {
      fitBounds(bounds);
    }
    return bounds !== null;
  }

  return {
    isReady,
    zoomToCluster,
    mapProps: {
      initialRegion,
      // The clustering library types this argument as a ref, but passes the instance.
      mapRef: (map) => {
        mapRef.current = map as MapView | null;
      },
      onLayout: ({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setHasSize(true);
        }
      },
      onMapReady: () => setIsLoaded(true),
      onRegionChangeComplete: (region) => {
        regionRef.current = region;
      },
    },
  };
}
