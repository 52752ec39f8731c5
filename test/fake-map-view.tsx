import type { ComponentType, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/types/map';

export interface FakeMapView {
  MapView: ComponentType<MapViewProps>;
  /** Returns the props of the latest render. */
  getProps: () => MapViewProps;
}

export function createFakeMapView(): FakeMapView {
  const recordProps = jest.fn<void, [MapViewProps]>();

  function MapView(props: MapViewProps): ReactElement {
    recordProps(props);
    return (
      <View>
        {props.markers.map((marker) => (
          <Pressable
            key={marker.id}
            role="button"
            aria-label={marker.label}
            onPress={() => props.onMarkerPress(marker)}
          />
        ))}
      </View>
    );
  }

  function getProps(): MapViewProps {
    if (!recordProps.mock.lastCall) {
      throw new Error('getProps was called before MapView rendered.');
    }
    return recordProps.mock.lastCall[0];
  }

  return { MapView, getProps };
}
