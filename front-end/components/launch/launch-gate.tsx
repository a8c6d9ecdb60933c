import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect, type PropsWithChildren } from 'react';

import { ICON_FONT } from '@/components/base/icon';
import { FONT_ASSETS } from '@/constants/typography';
import { useSettingsQuery } from '@/hooks/queries/use-settings';
import { useServices } from '@/hooks/use-services';
import { followClock } from '@/stores/time-store';

import { DatabaseErrorScreen } from './error-screens';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the database are ready. It makes no request. */
export function LaunchGate({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT });
  const settingsQuery = useSettingsQuery();
  const isSettled = (areFontsLoaded || fontError !== null) && settingsQuery.isFetched;

  useLayoutEffect(() => followClock(clock), [clock]);
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (!settingsQuery.data) return <DatabaseErrorScreen onRetry={() => settingsQuery.refetch()} />;
  return children;
}
