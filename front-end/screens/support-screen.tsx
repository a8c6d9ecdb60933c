import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/button';
import { CardList } from '@/components/base/card';
import { IconTile } from '@/components/base/icon-tile';
import { ListRow } from '@/components/base/list-row';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenTitle } from '@/components/base/screen-title';
import { TextButton } from '@/components/base/text-button';
import { CountrySheet } from '@/components/support/country-sheet';
import { CrisisLineList } from '@/components/support/crisis-line-list';
import { Palette, Space } from '@/constants/theme';
import { CRISIS_REGIONS, type CrisisRegion } from '@/content/crisis-lines';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { ScreenProps, SupportOrigin } from '@/types/navigation';

const FLAGGED_TITLE = 'That sounds like a lot to carry.';

const TEXTS: Record<SupportOrigin, { header: string; title: string; exitLabel: string }> = {
  morning: { header: 'Morning', title: FLAGGED_TITLE, exitLabel: 'Continue to a gentle plan' },
  evening: { header: 'Evening', title: FLAGGED_TITLE, exitLabel: 'Continue when ready' },
  edit: { header: 'Support', title: FLAGGED_TITLE, exitLabel: 'Continue when ready' },
  link: { header: 'Get support', title: 'Someone is there to listen.', exitLabel: 'Done' },
};

export function SupportScreen({ navigation, route }: ScreenProps<'Support'>) {
  const texts = TEXTS[route.params.origin];
  const [{ regionCode }] = useLocales();
  const [region, setRegion] = useState(CRISIS_REGIONS.find(({ code }) => code === regionCode));
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);
  const isShortWindow = useIsShortWindow();

  function selectRegion(selectedRegion: CrisisRegion) {
    setRegion(selectedRegion);
    setIsCountrySheetOpen(false);
  }

  return (
    <Screen
      header={<ScreenHeader title={texts.header} exit="close" />}
      footer={
        <Button label={texts.exitLabel} variant="secondary" onPress={() => navigation.goBack()} />
      }
    >
      {!isShortWindow && (
        <View style={styles.illustration}>
          <IconTile icon="heart" size={64} />
        </View>
      )}
      <ScreenTitle
        title={texts.title}
        description="You don't have to be alone with it. If you might hurt yourself, please contact your local emergency services or a crisis line now."
      />
      {region ? (
        <>
          <CrisisLineList key={region.code} region={region} />
          <TextButton
            label={`Not in ${region.nameInSentence ?? region.name}?`}
            onPress={() => setIsCountrySheetOpen(true)}
            style={styles.countryLink}
          />
        </>
      ) : (
        <CardList>
          <ListRow
            icon="life-buoy"
            iconColor={Palette.sun}
            label="Call your local emergency number"
            description="If you are in danger right now"
          />
          <ListRow
            icon="users"
            iconColor={Palette.sun}
            label="Tell someone you trust"
            description="Ask them to stay with you or on the phone"
          />
          <ListRow
            icon="globe"
            iconColor={Palette.sun}
            label="Find a crisis line"
            description="Numbers by country"
            onPress={() => setIsCountrySheetOpen(true)}
          />
        </CardList>
      )}
      {isCountrySheetOpen && (
        <CountrySheet onSelect={selectRegion} onClose={() => setIsCountrySheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { marginTop: Space.xxl, marginBottom: Space.xs },
  countryLink: { alignSelf: 'flex-start', marginTop: -Space.xs },
});
