import { useMemo } from 'react';

import { useLocationStore } from '@/stores/location-store';
import type { District } from '@/types/catalog';
import { findCurrentDistrict, locateDistricts } from '@/utils/districts';

import { useCatalog } from './useCatalog';

export type CurrentArea =
  { type: 'district'; district: District } | { type: 'outside' | 'locating' | 'unknown' };

/** An approximate position names no district. */
export function useCurrentArea(): CurrentArea {
  const { catalog } = useCatalog();
  const isLocating = useLocationStore((state) => state.isLocating);
  const geocoded = useLocationStore((state) =>
    state.status === 'granted' ? state.geocoded : null,
  );

  const district = useMemo(
    () =>
      geocoded && findCurrentDistrict(locateDistricts(catalog), geocoded.position, geocoded.names),
    [catalog, geocoded],
  );

  if (district) return { type: 'district', district };
  if (geocoded) return { type: 'outside' };
  return { type: isLocating ? 'locating' : 'unknown' };
}
