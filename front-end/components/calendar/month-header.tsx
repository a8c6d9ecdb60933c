import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { IconButton } from '@/components/base/icon-button';
import { useDisplayVariant } from '@/components/base/screen-title';
import { Touchable } from '@/components/base/touchable';
import { Palette, Sizes, Space } from '@/constants/theme';
import { canShiftMonth, type MonthBounds } from '@/lib/calendar/month-bounds';
import { formatMonth } from '@/lib/day/dates';
import type { DateString } from '@/types/journal';

interface MonthHeaderProps {
  monthStart: DateString;
  bounds: MonthBounds;
  onShiftMonth(monthOffset: number): void;
  onOpenPicker(): void;
}

export function MonthHeader({ monthStart, bounds, onShiftMonth, onOpenPicker }: MonthHeaderProps) {
  const titleVariant = useDisplayVariant() === 'display' ? 'title' : 'heading';
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${formatMonth(monthStart)}, choose a month`}
        onPress={onOpenPicker}
        style={styles.titleButton}
      >
        <AppText variant={titleVariant} style={styles.title}>
          {formatMonth(monthStart)}
        </AppText>
        <Icon name="chevron-down" size={18} color={Palette.muted} />
      </Touchable>
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous month"
        isDisabled={!canShiftMonth(monthStart, -1, bounds)}
        onPress={() => onShiftMonth(-1)}
      />
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next month"
        isDisabled={!canShiftMonth(monthStart, 1, bounds)}
        onPress={() => onShiftMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  titleButton: {
    flex: 1,
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  title: { flexShrink: 1 },
});
