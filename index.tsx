import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';
import { getDeviceMapView } from '@/components/map/native/get-device-map-view';
import type { AppServices } from '@/services/app-services';
import { fileCatalogCache } from '@/services/catalog/file-catalog-cache';
import { startCrashReports } from '@/services/crash-reports';
import { deviceDirectionService } from '@/services/direction';
import { deviceLocationService } from '@/services/location';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const catalogUrl = process.env.EXPO_PUBLIC_CATALOG_URL;
if (!catalogUrl) throw new Error('EXPO_PUBLIC_CATALOG_URL is not set; see .env.example');

const services: AppServices = {
  catalogUrl,
  catalogCache: fileCatalogCache,
  location: deviceLocationService,
  direction: deviceDirectionService,
  MapView: getDeviceMapView(),
};

registerRootComponent(() => <AppRoot services={services} />);
