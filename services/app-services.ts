import type { ComponentType } from 'react';

import type { MapViewProps } from '@/types/map';

import type { CatalogCache } from './catalog/catalog-cache';
import type { DirectionService } from './direction';
import type { LocationService } from './location';

/** What an entry point hands to the app: everything that has a stand-in. */
export interface AppServices {
  catalogUrl: string;
  catalogCache: CatalogCache;
  location: LocationService;
  direction: DirectionService;
  /** Null where no map can be drawn. */
  MapView: ComponentType<MapViewProps> | null;
}
