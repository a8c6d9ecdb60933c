import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { Palette, Sizes } from '@/constants/theme';

interface RangePagerProps {
  /** 0 is the latest range. */
  pageIndex: number;
  hasEarlierPage: boolean;
  onChange(pageIndex: number): void;
}

interface ArrowProps {
  icon: 'chevron-left' | 'chevron-right';
  accessibilityLabel: string;
  isEnabled: boolean;
  onPress(): void;
}

export function RangePager({ pageIndex, hasEarlierPage, onChange }: RangePagerProps) {
  if (pageIndex === 0 && !hasEarlierPage) return null;
  return (
    <View style={styles.pager}>
      <Arrow
        icon="chevron-left"
        accessibilityLabel="Earlier"
        isEnabled={hasEarlierPage}
        onPress={() => onChange(pageIndex + 1)}
      />
      <Arrow
        icon="chevron-right"
        accessibilityLabel="Later"
        isEnabled={pageIndex > 0}
        onPress={() => onChange(pageIndex - 1)}
      />
    </View>
  );
}

function Arrow({ icon, accessibilityLabel, isEnabled, onPress }: ArrowProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={!isEnabled}
      onPress={onPress}
      style={styles.arrow}
    >
      <Icon name={icon} color={isEnabled ? Palette.link : Palette.hairlineStrong} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding, so that the header keeps its height.
  pager: { flexDirection: 'row', margin: -14, marginLeft: 0 },
  arrow: {
    width: Sizes.touchTarget,
    height: Sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
