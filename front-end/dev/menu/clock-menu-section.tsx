import { useStore } from 'zustand';

import { AppText } from '@/components/base/app-text';
import { Section } from '@/components/base/section';
import { devServices } from '@/dev/dev-services';
import { setClock } from '@/dev/fakes/adjustable-clock';
import { fakeSettings } from '@/dev/persisted-settings';
import { addDays } from '@/lib/day/dates';
import { getInstant, getWallClock } from '@/lib/day/wall-clock';
import type { TimeString } from '@/types/journal';

import { MenuActions, MenuChoice } from './menu-controls';

const MILLISECONDS_PER_HOUR = 3_600_000;
const TIME_ZONES = ['device', 'Pacific/Auckland', 'Europe/London', 'America/Los_Angeles'];

const { clock } = devServices;

function advanceClockByHours(hourCount: number) {
  setClock(fakeSettings, new Date(clock.getNow().getTime() + hourCount * MILLISECONDS_PER_HOUR));
}

function advanceClockTo(time: TimeString) {
  const timeZone = clock.getTimeZone();
  const { date } = getWallClock(clock.getNow(), timeZone);
  const instantToday = getInstant(date, time, timeZone);
  const isPast = instantToday <= clock.getNow();
  setClock(fakeSettings, isPast ? getInstant(addDays(date, 1), time, timeZone) : instantToday);
}

export function ClockMenuSection() {
  const { timeZone } = useStore(fakeSettings);
  const timeText = clock.getNow().toLocaleString('en-GB', { timeZone: clock.getTimeZone() });
  return (
    <Section title="Clock">
      <AppText variant="heading">{timeText}</AppText>
      <MenuActions
        actions={{
          'Next 07:30': () => advanceClockTo('07:30'),
          'Next 15:00': () => advanceClockTo('15:00'),
          'Next 23:59': () => advanceClockTo('23:59'),
          'Next 03:59': () => advanceClockTo('03:59'),
          '+1 hour': () => advanceClockByHours(1),
          '+1 day': () => advanceClockByHours(24),
          '+1 week': () => advanceClockByHours(7 * 24),
          '-1 day': () => advanceClockByHours(-24),
          'Real time': () => fakeSettings.setState({ clockOffsetMs: 0 }),
        }}
      />
      <MenuChoice
        label="Time zone"
        values={TIME_ZONES}
        value={timeZone ?? 'device'}
        onChange={(value) => fakeSettings.setState({ timeZone: value === 'device' ? null : value })}
      />
    </Section>
  );
}
