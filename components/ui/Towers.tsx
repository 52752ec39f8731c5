import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { TOWERS_PATH, TOWERS_SIZE } from '@/constants/towers';

interface TowersProps {
  height: number;
  color: string;
  style: StyleProp<ViewStyle>;
}

/** The Kuwait Towers as a silhouette. */
export function Towers({ height, color, style }: TowersProps): ReactElement {
  const width = (height * TOWERS_SIZE.width) / TOWERS_SIZE.height;
  return (
    <View aria-hidden style={style}>
      <Svg width={width} height={height} viewBox={`0 0 ${TOWERS_SIZE.width} ${TOWERS_SIZE.height}`}>
        <Path d={TOWERS_PATH} fill={color} />
      </Svg>
    </View>
  );
}
