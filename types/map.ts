import type { Coordinates, PlaceKind } from './catalog';

/** A branch's pin or, when `kind` is `mall`, a mall's badge. */
export interface MapMarker extends Coordinates {
  /** The id of the branch, or of the mall's own branch. */
  id: string;
  placeId: string;
  kind: PlaceKind;
  /** 1 for a pin. For a mall, the number of distinct matching places inside. */
  placeCount: number;
  /** Read by screen readers. */
  label: string;
}

export interface MapViewProps {
  /** A new array rebuilds the cluster index, so memoize it. */
  markers: MapMarker[];
  selectedMarker: MapMarker | null;
  /** The camera fits these coordinates at first and whenever the array changes. Empty means Kuwait's urban area. */
  cameraTargets: Coordinates[];
  userPosition: Coordinates | null;
  /** The height of the controls that cover the top and bottom of the map, in points. */
  insets: { top: number; bottom: number };
  isDark: boolean;
  /** False while another screen or tab covers the map. */
  isVisible: boolean;
  getClusterLabel: (placeCount: number) => string;
  onMarkerPress: (marker: MapMarker) => void;
  /** Called for markers that share a coordinate, which no zoom level separates. */
  onCoincidentMarkersPress: (markers: MapMarker[]) => void;
  onMapPress: () => void;
}
