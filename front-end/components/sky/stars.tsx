import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Palette } from '@/constants/theme';

/** Scatters stars by modular arithmetic, so that they stay in position between renders. */
export function Stars({ count }: { count: number }) {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {Array.from({ length: count }, (_, index) => (
        <Circle
          key={index}
          cx={`${(index * index * 17 + index * 31 + 8) % 97}%`}
          cy={`${(index * index * 7 + index * 23 + 4) % 61}%`}
          r={index % 4 === 0 ? 1.1 : 0.7}
          fill={Palette.onAccent}
          opacity={0.2 + (index % 4) * 0.1}
        />
      ))}
    </Svg>
  );
}
