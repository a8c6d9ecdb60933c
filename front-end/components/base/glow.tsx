import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  color: string;
  opacity: number;
  radius: number;
  style?: StyleProp<ViewStyle>;
}

// Android rasterizes an SVG at its layout size, so the gradient is drawn small and scaled up.
const DRAWN_RADIUS = 64;

/** An absolutely positioned radial gradient that fades to transparent. */
export function Glow({ color, opacity, radius, style }: GlowProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, { width: radius * 2, height: radius * 2 }, style]}>
      <View style={{ transform: [{ scale: radius / DRAWN_RADIUS }] }}>
        <Svg width={DRAWN_RADIUS * 2} height={DRAWN_RADIUS * 2}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle
            cx={DRAWN_RADIUS}
            cy={DRAWN_RADIUS}
            r={DRAWN_RADIUS}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
