import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AppRoot } from '@/components/AppRoot';
import { getDeviceMapView } from '@/components/map/native/get-device-map-view';
import type { AppServices } from '@/services/app-services';
import { fileCatalogCache } from '@/services/catalog/file-catalog-cache';
import { deviceDirectionService } from '@/services/direction';
import { deviceLocationService } from '@/services/location';

import { SchematicMapView } from '../map/SchematicMapView';
import { CATALOG_SERVER_PORT } from '../server/port';

// The fake server runs on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

const services: AppServices = {
  catalogUrl: `http://${hostname}:${CATALOG_SERVER_PORT}`,
  catalogCache: fileCatalogCache,
  location: deviceLocationService,
  direction: deviceDirectionService,
  MapView: getDeviceMapView() ?? SchematicMapView,
};

export function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}
