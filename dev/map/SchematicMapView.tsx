import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { ClusterBadge } from '@/components/map/ClusterBadge';
import { MallBadge } from '@/components/map/MallBadge';
import { PlacePin } from '@/components/map/PlacePin';
import { UserPositionDot } from '@/components/map/UserPositionDot';
import { SPACING } from '@/constants/design-tokens';
import type { MapMarker, MapViewProps } from '@/types/map';
import {
  getCameraBounds,
  getClusterZoomBounds,
  type MapBounds,
  sumPlaceCounts,
} from '@/utils/map-camera';

import { createProjection, groupMarkers, type Point, type Size } from './projection';
import { SchematicBasemap } from './SchematicBasemap';

import { ZoomOutButton } from './ZoomOutButton';

const ANCHOR_SIZE = 96;
const ZOOM_OUT_FACTOR = 3;
const MAX_LNG_SPAN = 0.6;

// A browser takes the direction from an attribute, and a phone from a style.
const LEFT_TO_RIGHT_PROPS: ViewProps & { dir?: 'ltr' } =
  Platform.OS === 'web'
    ? { dir: 'ltr', style: { flex: 1 } }
    : { style: { flex: 1, direction: 'ltr' } };

interface AnchorProps {
  point: Point;
  children: ReactNode;
}

function Anchor({ point, children }: AnchorProps): ReactElement {
  const position = { left: point.x - ANCHOR_SIZE / 2, top: point.y - ANCHOR_SIZE / 2 };
  return <View style={[styles.anchor, position]}>{children}</View>;
}

function SchematicScene({ size, ...props }: MapViewProps & { size: Size }): ReactElement {
  const { cameraTargets, insets, isDark, userPosition } = props;
  // The insets are captured with the bounds, so that opening a preview card moves no marker.
  const initialCamera = { cameraTargets, insets, bounds: getCameraBounds(cameraTargets) };
  const [camera, setCamera] = useState(initialCamera);
  if (camera.cameraTargets !== cameraTargets) {
    setCamera(initialCamera);
  }
  const { bounds } = camera;
  const projection = createProjection(bounds, size, camera.insets);

  function moveCamera(nextBounds: MapBounds): void {
    setCamera({ cameraTargets, insets, bounds: nextBounds });
  }

  function zoomOut(): void {
    moveCamera({
      center: bounds.center,
      latSpan: bounds.latSpan * ZOOM_OUT_FACTOR,
      lngSpan: bounds.lngSpan * ZOOM_OUT_FACTOR,
    });
  }

  function handleClusterPress(members: MapMarker[]): void {
    const zoomBounds = getClusterZoomBounds(members, projection.visibleLngSpan);
    if (zoomBounds) {
      moveCamera(zoomBounds);
    } else {
      props.onCoincidentMarkersPress(members);
    }
  }

  function renderMarker(marker: MapMarker): ReactElement {
    return (
      <Pressable
        role="button"
        aria-label={marker.label}
        onPress={() => props.onMarkerPress(marker)}
      >
        {marker.kind === 'mall' ? (
          <MallBadge placeCount={marker.placeCount} />
        ) : (
          <PlacePin kind={marker.kind} isSelected={marker.id === props.selectedMarker?.id} />
        )}
      </Pressable>
    );
  }

  function renderCluster(members: MapMarker[]): ReactElement {
    const placeCount = sumPlaceCounts(members);
    return (
      <Pressable
        role="button"
        aria-label={props.getClusterLabel(placeCount)}
        onPress={() => handleClusterPress(members)}
      >
        <ClusterBadge placeCount={placeCount} isDark={isDark} />
      </Pressable>
    );
  }

  return (
    <View style={styles.scene}>
      <Pressable accessible={false} tabIndex={-1} testID="basemap" onPress={props.onMapPress}>
        <SchematicBasemap projection={projection} isDark={isDark} />
      </Pressable>
      {userPosition && (
        <Anchor point={projection.projectPoint(userPosition)}>
          <UserPositionDot />
        </Anchor>
      )}
      {groupMarkers(props.markers, projection).map(({ members, ...point }) => (
        <Anchor key={members[0].id} point={point}>
          {members.length === 1 ? renderMarker(members[0]) : renderCluster(members)}
        </Anchor>
      ))}
      {projection.visibleLngSpan < MAX_LNG_SPAN && (
        <ZoomOutButton top={insets.top + SPACING.sm} isDark={isDark} onPress={zoomOut} />
      )}
    </View>
  );
}

/** A map with no tiles or gestures, for the browser preview and for Android without a Maps key. */
export function SchematicMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      {...LEFT_TO_RIGHT_PROPS}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab is laid out with a size of 0. Keeping the last size keeps the camera.
        if (layout.width > 0) {
          setSize(layout);
        }
      }}
    >
      {size && <SchematicScene {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  anchor: {
    position: 'absolute',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
