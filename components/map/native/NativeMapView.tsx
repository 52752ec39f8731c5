import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { PROVIDER_GOOGLE } from 'react-native-maps';

import type { Coordinates } from '@/types/catalog';
import type { MapMarker, MapViewProps } from '@/types/map';
import { sumPlaceCounts } from '@/utils/map-camera';

import { ClusterBadge } from '../ClusterBadge';
import { type Cluster, type ClusterIndex, getClusterMembers } from './cluster-index';
import { convertToLatLng } from './coordinates';
import { hasGoogleMapsKey } from './google-maps-key';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './map-styles';
import { MarkerContext } from './marker-context';
import { PlaceMarker } from './PlaceMarker';
import { RasterizedMarker } from './RasterizedMarker';
import { useMapCamera } from './use-map-camera';
import { useMapPress } from './use-map-press';
import { useMarkerLabelProps } from './use-marker-label-props';
import { UserPositionMarker } from './UserPositionMarker';

// Markers merge within one to two times this many points, depending on the fractional zoom level.
const CLUSTER_RADIUS = 64;

interface ClusteredMapProps extends MapViewProps {
  onFit: (targets: Coordinates[]) => void;
}

function ClusteredMap({
  markers,
  selectedMarker,
  cameraTargets,
  userPosition,
  insets,
  isDark,
  getClusterLabel,
  onMarkerPress,
  onCoincidentMarkersPress,
  onMapPress,
  onFit,
}: ClusteredMapProps): ReactElement {
  const camera = useMapCamera(cameraTargets, onFit);
  const getLabelProps = useMarkerLabelProps();
  const clusterIndexRef = useRef<ClusterIndex>(null);
  const { recordMarkerPress, handleMapPress } = useMapPress(onMapPress);

  // For one render after `markers` changes, the library reads the new children at the old array
  // indexes. The position marker comes first so that no old index can refer to it.
  const children = useMemo(
    () => [
      <UserPositionMarker key="user-position" />,
      ...markers.map((marker) => (
        <PlaceMarker key={marker.id} marker={marker} coordinate={convertToLatLng(marker)} />
      )),
    ],
    [markers],
  );

  function handleMarkerPress(marker: MapMarker): void {
    recordMarkerPress();
    onMarkerPress(marker);
  }

  function handleClusterPress(members: MapMarker[]): void {
    recordMarkerPress();
    if (!camera.zoomToCluster(members)) {
      onCoincidentMarkersPress(members);
    }
  }

  function renderCluster({ id, geometry }: Cluster): ReactElement | null {
    const members = getClusterMembers(clusterIndexRef.current, id);
    if (members.length === 0) {
      return null;
    }
    const placeCount = sumPlaceCounts(members);
    const [longitude, latitude] = geometry.coordinates;
    return (
      <RasterizedMarker
        key={`cluster-${id}-${placeCount}-${isDark}`}
        coordinate={{ latitude, longitude }}
        {...getLabelProps(getClusterLabel(placeCount))}
        zIndex={1}
        onPress={() => handleClusterPress(members)}
      >
        <ClusterBadge placeCount={placeCount} isDark={isDark} />
      </RasterizedMarker>
    );
  }

  return (
    <View style={styles.container}>
      <MarkerContext
        value={{ selectedMarker, userPosition, getLabelProps, onMarkerPress: handleMarkerPress }}
      >
        <ClusteredMapView
          {...camera.mapProps}
          testID="native-map"
          style={StyleSheet.absoluteFill}
          provider={hasGoogleMapsKey() ? PROVIDER_GOOGLE : undefined}
          customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
          userInterfaceStyle={isDark ? 'dark' : 'light'}
          mapPadding={camera.isReady ? { ...insets, left: 0, right: 0 } : undefined}
          showsPointsOfInterests={false}
          showsBuildings={false}
          showsIndoors={false}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          radius={CLUSTER_RADIUS}
          spiralEnabled={false}
          animationEnabled={false}
          superClusterRef={clusterIndexRef}
          renderCluster={renderCluster}
          onPress={handleMapPress}
        >
          {children}
        </ClusteredMapView>
      </MarkerContext>
    </View>
  );
}

/**
 * Android detaches a hidden map, and loses the markers of one that had not loaded and any later
 * camera move. So a hidden map stays mounted only while it already shows `cameraTargets`.
 */
export function NativeMapView(props: MapViewProps): ReactElement | null {
  const [fittedTargets, setFittedTargets] = useState<Coordinates[]>();
  if (!props.isVisible && fittedTargets !== props.cameraTargets) return null;
  return <ClusteredMap {...props} onFit={setFittedTargets} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, direction: 'ltr' },
});
