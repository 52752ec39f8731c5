import { DISTRICT_CENTROIDS } from '@/constants/district-centroids';
import type { Catalog, Coordinates, District, Named } from '@/types/catalog';

import { getDistanceMeters } from './distance';
import { normalizeText } from './search';

const MAX_CENTROID_DISTANCE_METERS = 5000;
/** Districts abroad share names with Kuwait's, such as Rawda. */
const MAX_NAMED_DISTANCE_METERS = 100_000;
const ARTICLE = /(^| )(a[dlnrstz] |ال)/g;

type Area = Named & { aliases?: string[] };

export interface DistrictLocation {
  district: District;
  nameKeys: string[];
  centroid: Coordinates | undefined;
}

/** Makes "Al-Salmiya" equal to "Salmiya", and "السالمية" to "سالميه". */
function toNameKey(name: string): string {
  return normalizeText(name.replaceAll('-', ' ')).replace(ARTICLE, '').replaceAll(' ', '');
}

function getNameKeys({ nameEn, nameAr, aliases = [] }: Area): string[] {
  return [nameEn, nameAr, ...aliases].map(toNameKey).filter(Boolean);
}

function indexBundledCentroids(): Map<string, Coordinates> {
  return new Map(
    DISTRICT_CENTROIDS.flatMap(([lat, lng, ...names]) =>
      names.map((name) => [toNameKey(name), { lat, lng }]),
    ),
  );
}

function getMeanPosition(points: Coordinates[]): Coordinates | undefined {
  if (points.length === 0) return undefined;
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
  };
}

/** A centroid comes from the feed, else from the bundled table, else from the district's branches. */
export function locateDistricts(catalog: Catalog): DistrictLocation[] {
  const bundledCentroids = indexBundledCentroids();

  return catalog.districts.map((district) => {
    const { id, lat, lng } = district;
    const nameKeys = getNameKeys(district);
    const feedCentroid = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const centroid =
      feedCentroid ??
      nameKeys.map((nameKey) => bundledCentroids.get(nameKey)).find(Boolean) ??
      getMeanPosition(catalog.branches.filter((branch) => branch.districtId === id));
    return { district, nameKeys, centroid };
  });
}

/** The district that the geocoder named, else the one with the nearest centroid within 5 km. */
export function findCurrentDistrict(
  locations: DistrictLocation[],
  position: Coordinates,
  geocodedNames: string[],
): District | undefined {
  const candidates = locations
    .map((location) => ({
      ...location,
      distanceMeters: location.centroid ? getDistanceMeters(position, location.centroid) : Infinity,
    }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters);

  for (const nameKey of geocodedNames.map(toNameKey)) {
    const namedCandidate = candidates.find(
      ({ nameKeys, centroid, distanceMeters }) =>
        nameKeys.includes(nameKey) && (!centroid || distanceMeters <= MAX_NAMED_DISTANCE_METERS),
    );
    if (namedCandidate) return namedCandidate.district;
  }
  return candidates.find(({ distanceMeters }) => distanceMeters <= MAX_CENTROID_DISTANCE_METERS)
    ?.district;
}

/** The districts or governorates that have `text` in a name or an alias. */
export function filterAreasByName<T extends Area>(areas: T[], text: string): T[] {
  const textKey = toNameKey(text);
  return areas.filter((area) => getNameKeys(area).some((key) => key.includes(textKey)));
}
