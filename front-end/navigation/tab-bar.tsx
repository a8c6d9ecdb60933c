import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon, type IconName } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { Palette, Space } from '@/constants/theme';
import type { TabParams } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Today: 'sunrise',
  Journal: 'align-left',
  Patterns: 'bar-chart-2',
};

/** Unlike the default bar, it grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - 8, 0) }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;

        function selectTab() {
          // A list scrolls to its top on this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[route.name as keyof TabParams]}
              size={22}
              color={isSelected ? Palette.sun : Palette.muted}
            />
            <AppText
              variant="tag"
              maxFontSizeMultiplier={1.5}
              color={isSelected ? Palette.primary : Palette.muted}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: Palette.hairline,
    backgroundColor: Palette.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 9, paddingBottom: Space.sm - 2 },
});
