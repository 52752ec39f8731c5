import { type ReactElement, useEffect, useState } from 'react';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import { CENTER_ANCHOR } from './coordinates';

const VIEW_TRACKING_MS = 500;

/**
 * A marker drawn from its child view. Tracking rasterizes the view on every frame, so it stops
 * once the view has been drawn. Change `key` to draw it again.
 */
export function RasterizedMarker(props: MapMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Marker {...props} anchor={CENTER_ANCHOR} tracksViewChanges={isTracking} />;
}
