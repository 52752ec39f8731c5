import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from '@/components/map/map-colors';

import { COAST, type Polyline, ROADS } from './geography';
import type { Projection } from './projection';

const INLAND_CORNERS = [
  { lat: 27, lng: 44 },
  { lat: 33, lng: 44 },
  { lat: 33, lng: 50 },
];

interface SchematicBasemapProps {
  projection: Projection;
  isDark: boolean;
}

/** Rounds each corner with a quadratic curve between the midpoints of its two segments. */
function buildSmoothPath(polyline: Polyline, projection: Projection): string {
  const points = polyline.map(([lat, lng]) => projection.projectPoint({ lat, lng }));
  return points
    .map(({ x, y }, index) => {
      const next = points[index + 1] ?? { x, y };
      return index === 0 ? `M${x} ${y}` : `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
    })
    .join('');
}

function buildLandPath(projection: Projection): string {
  const inlandEdges = INLAND_CORNERS.map(projection.projectPoint).map(({ x, y }) => `L${x} ${y}`);
  return `${buildSmoothPath(COAST, projection)}${inlandEdges.join('')}Z`;
}

export function SchematicBasemap({ projection, isDark }: SchematicBasemapProps): ReactElement {
  const colors = isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
  const { width, height } = projection.size;
  const roadWidth = Math.min(2 / Math.sqrt(projection.visibleLngSpan), 10);

  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.water} />
      <Path d={buildLandPath(projection)} fill={colors.land} />
      <Path
        d={ROADS.map((road) => buildSmoothPath(road, projection)).join('')}
        fill="none"
        stroke={colors.road}
        strokeWidth={roadWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
