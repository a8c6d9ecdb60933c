import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { CardList } from '@/components/base/card';
import { ListRow } from '@/components/base/list-row';
import { useDisplayVariant } from '@/components/base/screen-title';
import { TabHeader } from '@/components/base/tab-header';
import { QuoteCard } from '@/components/day/quote-card';
import { RecapReadyCard } from '@/components/recaps/recap-ready-card';
import { SkyScreen } from '@/components/sky/sky-screen';
import { Palette, Space } from '@/constants/theme';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useSettings } from '@/hooks/queries/use-settings';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useTimeFormat } from '@/hooks/use-time-format';
import { formatPastDate, getInvitation, getSalutation, getSkyPhase } from '@/lib/day/greeting';
import { DAY_START_TIME, isMorningHour } from '@/lib/day/journal-date';
import type { MorningContext } from '@/lib/day/today-overview';
import { updateSettings } from '@/lib/profile/update-settings';
import { useJournalTime } from '@/stores/time-store';
import type { DateString } from '@/types/journal';

import { DateEyebrow } from './date-eyebrow';

interface UnstartedDayProps {
  context: MorningContext;
  hasDraft: boolean;
}

const CARRY_LINE_COUNT = 4;

/** Today before the morning check-in. */
export function UnstartedDay({
  context: { visit, carryLine, lapsedDate },
  hasDraft,
}: UnstartedDayProps) {
  const { journalDate, hour } = useJournalTime();
  const displayVariant = useDisplayVariant();
  const isOpen = isMorningHour(hour);

  return (
    <SkyScreen
      phase={getSkyPhase(hour)}
      isSkyFlexible
      horizonHeight={useIsShortWindow() ? 64 : 116}
      header={<TabHeader />}
      headline={
        <View style={styles.headline}>
          <DateEyebrow date={journalDate} stateLabel={isOpen ? 'Not started' : 'Night'} />
          <AppText variant={displayVariant} role="heading">
            {`${getSalutation(hour, visit)}\n${getInvitation(hour, visit)}`}
          </AppText>
        </View>
      }
      footer={isOpen && <MorningAction hasDraft={hasDraft} />}
    >
      {!isOpen && <NextDayCard hasDraft={hasDraft} />}
      {isOpen && visit === 'first' && <FirstDayCard />}
      {carryLine && (
        <QuoteCard
          title={`You carried this from ${formatPastDate(carryLine.date, journalDate)}`}
          text={carryLine.text}
          numberOfLines={CARRY_LINE_COUNT}
        />
      )}
      {isOpen && lapsedDate !== null && <LapsedDayLink date={lapsedDate} />}
      <RecapReadyCard />
    </SkyScreen>
  );
}

function MorningAction({ hasDraft }: { hasDraft: boolean }) {
  const navigation = useNavigation();
  return (
    <>
      <AppText variant="caption" color={Palette.muted} isCentered>
        {hasDraft ? 'Your words are waiting' : 'Two questions, about two minutes'}
      </AppText>
      <Button
        label={hasDraft ? 'Continue morning' : 'Start morning'}
        icon="sunrise"
        onPress={() => navigation.navigate('Morning')}
      />
    </>
  );
}

function FirstDayCard() {
  return (
    <CardList>
      <ListRow icon="message-circle" iconColor={Palette.sun} label="Say how you really are" />
      <ListRow icon="check-circle" iconColor={Palette.sun} label="Get three small things to try" />
      <ListRow icon="moon" iconColor={Palette.sun} label="Close the day, however it went" />
    </CardList>
  );
}

function NextDayCard({ hasDraft }: { hasDraft: boolean }) {
  const { formatTime } = useTimeFormat();
  return (
    <CardList>
      <ListRow
        icon="sunrise"
        iconColor={Palette.sun}
        label={`A new day opens at ${formatTime(DAY_START_TIME)}`}
        description={hasDraft ? 'Your words will be waiting.' : 'Nothing needs doing until then.'}
      />
    </CardList>
  );
}

function LapsedDayLink({ date }: { date: DateString }) {
  const navigation = useNavigation();
  const { viewedLapseDate } = useSettings().device;
  const { mutate: saveSettings } = useDatabaseMutation(updateSettings);
  if (viewedLapseDate === date) return null;

  function openDay() {
    navigation.navigate('DayDetail', { date });
    saveSettings({ device: { viewedLapseDate: date } });
  }

  return (
    <CardList>
      <ListRow
        icon="moon"
        label="Yesterday ended by itself"
        description="Add what happened, if you like."
        onPress={openDay}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({
  headline: { gap: Space.md, marginTop: Space.lg, marginBottom: Space.xs },
});
