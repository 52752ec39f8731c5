import type { MapStyleElement } from 'react-native-maps';

import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from '../map-colors';

const HIDDEN = [{ visibility: 'off' }];

function buildMapStyle(colors: typeof LIGHT_MAP_COLORS): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.road }] },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    { featureType: 'water', elementType: 'labels', stylers: HIDDEN },
  ];
}

export const LIGHT_MAP_STYLE = buildMapStyle(LIGHT_MAP_COLORS);
export const DARK_MAP_STYLE = buildMapStyle(DARK_MAP_COLORS);
