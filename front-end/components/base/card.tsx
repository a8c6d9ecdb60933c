import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, Palette, Radii, Space } from '@/constants/theme';

interface CardProps extends PropsWithChildren {
  /** A `#rrggbb` color that tints the fill and the border. */
  tint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Wrap it in a `Touchable` to make it pressable. */
export function Card({ tint, style, children }: CardProps) {
  const colors: [string, string] = tint
    ? [applyOpacity(tint, 0.15), applyOpacity(tint, 0.06)]
    : [Palette.cardTop, Palette.cardBottom];
  const borderColor = tint ? applyOpacity(tint, 0.35) : Palette.hairline;
  return (
    <View style={[styles.card, { borderColor }, style]}>
      <LinearGradient colors={colors} style={styles.fill} />
      {children}
    </View>
  );
}

/** A card whose children are rows, with a divider between them. */
export function CardList({ children }: PropsWithChildren) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 14,
    paddingHorizontal: Space.lg,
    borderRadius: Radii.card,
    borderWidth: 1,
  },
  fill: { position: 'absolute', inset: 0, borderRadius: Radii.card - 1 },
  list: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: Palette.hairline },
});
