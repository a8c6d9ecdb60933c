import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Palette } from '@/constants/theme';
import { useSettings } from '@/hooks/queries/use-settings';
import { AreaSettingsScreen } from '@/screens/area-settings-screen';
import { AreaSetupScreen } from '@/screens/area-setup-screen';
import { CalendarScreen } from '@/screens/calendar-screen';
import { DayDetailScreen } from '@/screens/day-detail-screen';
import { EditAnswerScreen } from '@/screens/edit-answer-screen';
import { EveningScreen } from '@/screens/evening-screen';
import { LegalScreen } from '@/screens/legal-screen';
import { ModelConsentScreen } from '@/screens/model-consent-screen';
import { MorningScreen } from '@/screens/morning-screen';
import { PaywallScreen } from '@/screens/paywall-screen';
import { RecapDetailScreen } from '@/screens/recap-detail-screen';
import { RecapsScreen } from '@/screens/recaps-screen';
import { ReminderSettingsScreen } from '@/screens/reminder-settings-screen';
import { ReminderSetupScreen } from '@/screens/reminder-setup-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { SignInScreen } from '@/screens/sign-in-screen';
import { SupportScreen } from '@/screens/support-screen';
import { WelcomeScreen } from '@/screens/welcome-screen';
import { useSheetStore } from '@/stores/sheet-store';
import type { StackParams } from '@/types/navigation';

import { BackgroundTasks } from './background-tasks';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: Palette.canvas },
};

// These slide up but are not native modals, which would cover sheets, toasts and the app lock.
const LAYER_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootNavigator() {
  const { isOnboarded } = useSettings().device;
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);
  const [isReady, setIsReady] = useState(false);
  // A changed key closes these screens when onboarding ends or the journal is removed.
  const sharedScreensKey = isOnboarded ? 'journal' : 'onboarding';

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        {/* Flattening this view would reparent the native screens each time a sheet opens. */}
        <View collapsable={false} aria-hidden={isSheetOpen} style={styles.screens}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {isOnboarded ? (
              <>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="Calendar" component={CalendarScreen} />
                <Stack.Screen name="DayDetail" component={DayDetailScreen} />
                <Stack.Screen name="Recaps" component={RecapsScreen} />
                <Stack.Screen name="RecapDetail" component={RecapDetailScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="AreaSettings" component={AreaSettingsScreen} />
                <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
                <Stack.Screen name="ModelConsent" component={ModelConsentScreen} />
                <Stack.Group screenOptions={LAYER_OPTIONS}>
                  <Stack.Screen name="Morning" component={MorningScreen} />
                  <Stack.Screen name="Evening" component={EveningScreen} />
                  <Stack.Screen name="EditAnswer" component={EditAnswerScreen} />
                  <Stack.Screen name="Paywall" component={PaywallScreen} />
                  <Stack.Screen name="Support" component={SupportScreen} />
                </Stack.Group>
              </>
            ) : (
              <>
                <Stack.Screen name="Welcome" component={WelcomeScreen} />
                <Stack.Screen name="AreaSetup" component={AreaSetupScreen} />
                <Stack.Screen name="ReminderSetup" component={ReminderSetupScreen} />
              </>
            )}
            <Stack.Group navigationKey={sharedScreensKey}>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="Legal" component={LegalScreen} />
            </Stack.Group>
          </Stack.Navigator>
        </View>
        {isReady && <BackgroundTasks />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
