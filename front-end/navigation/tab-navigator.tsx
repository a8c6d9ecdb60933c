import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { JournalScreen } from '@/screens/journal-screen';
import { PatternsScreen } from '@/screens/patterns-screen';
import { TodayScreen } from '@/screens/today-screen';
import type { TabParams } from '@/types/navigation';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
      <Tabs.Screen name="Patterns" component={PatternsScreen} />
    </Tabs.Navigator>
  );
}
