import type { ReactElement } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const MOTIF_WIDTH = 22;
const BAND_HEIGHT = 12;

/** A hollow diamond and a small solid one, starting at `x`. */
function buildMotifPath(x: number): string {
  return `M${x} 6l6-6 6 6-6 6z M${x + 3.5} 6l2.5-2.5 2.5 2.5-2.5 2.5z M${x + 15} 6l2-2 2 2-2 2z`;
}

interface SaduBandProps {
  color: string;
  style: StyleProp<ViewStyle>;
}

/** A band of Sadu weaving, as wide as the window. */
export function SaduBand({ color, style }: SaduBandProps): ReactElement {
  const { width } = useWindowDimensions();
  const path = Array.from({ length: Math.ceil(width / MOTIF_WIDTH) }, (_, index) =>
    buildMotifPath(index * MOTIF_WIDTH),
  ).join(' ');
  return (
    <View aria-hidden style={style}>
      <Svg width={width} height={BAND_HEIGHT}>
        <Path d={path} fill={color} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
