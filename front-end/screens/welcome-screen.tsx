import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Wordmark } from '@/components/base/logo';
import { HeaderBar } from '@/components/base/screen-header';
import { ScreenTitle } from '@/components/base/screen-title';
import { LegalLinks } from '@/components/base/legal-links';
import { SkyScreen } from '@/components/sky/sky-screen';
import { Palette, Space } from '@/constants/theme';
import { NOT_MEDICAL_NOTICE } from '@/content/labels';
import { useSettings } from '@/hooks/queries/use-settings';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { ScreenProps } from '@/types/navigation';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const isShortWindow = useIsShortWindow();
  // After Delete all data the phone is still signed in, so it cannot offer a local-only journal.
  const isSignedIn = useSettings().session.sessionState === 'signed_in';
  return (
    <SkyScreen
      phase="dawn"
      isSkyFlexible
      horizonHeight={isShortWindow ? 76 : 140}
      sun={{ horizontalFraction: 0.5, radius: isShortWindow ? 34 : 56 }}
      header={
        <HeaderBar>
          <Wordmark />
        </HeaderBar>
      }
    >
      <ScreenTitle
        title={'Two minutes.\nThree small steps.'}
        description="Say how you really are each morning, and get a line for the day and three doable things. Close it in the evening. Nothing is scored."
      />
      <View style={styles.actions}>
        {isSignedIn ? (
          <Button label="Continue" onPress={() => navigation.navigate('SignIn')} />
        ) : (
          <>
            <Button
              label="Continue with email"
              icon="mail"
              onPress={() => navigation.navigate('SignIn')}
            />
            <Button
              label="Keep it on this phone"
              variant="secondary"
              onPress={() => navigation.navigate('AreaSetup')}
            />
          </>
        )}
      </View>
      <View style={styles.notes}>
        <AppText variant="footnote" color={Palette.muted} isCentered>
          {isSignedIn
            ? "You're signed in, so your days are backed up to your account."
            : 'A journal kept only on this phone is lost with the phone, unless you export it.'}
        </AppText>
        <AppText variant="footnote" color={Palette.muted} isCentered>
          {NOT_MEDICAL_NOTICE}
        </AppText>
        <LegalLinks />
      </View>
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, marginTop: Space.xs },
  notes: { gap: Space.xs, marginBottom: -Space.xl },
});
