import { useNavigation } from '@react-navigation/native';

import { CardList } from '@/components/base/card';
import { ListRow } from '@/components/base/list-row';
import { Section } from '@/components/base/section';
import { HealthSwitchRow } from '@/components/health/health-switch-row';
import { useReminderStatus } from '@/hooks/queries/use-reminder-status';
import { useSettings } from '@/hooks/queries/use-settings';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { Area } from '@/types/journal';

import { ModelConsentRow } from './model-consent-row';

const LISTED_AREA_COUNT = 2;

/** Examples: `Body, Work`, `Body, Work +1`. */
function formatAreas(areas: Area[]): string {
  const listedAreas = areas.slice(0, LISTED_AREA_COUNT).join(', ');
  const remainingCount = areas.length - LISTED_AREA_COUNT;
  return remainingCount > 0 ? `${listedAreas} +${remainingCount}` : listedAreas;
}

export function YourDaySection() {
  const navigation = useNavigation();
  const { profile } = useSettings();
  const { isActive } = useReminderStatus();
  const { formatTime } = useTimeFormat();
  const reminderTimes =
    profile && isActive
      ? `${formatTime(profile.morningTime)} · ${formatTime(profile.eveningTime)}`
      : 'Off';

  return (
    <Section title="Your day">
      <CardList>
        <ListRow
          icon="grid"
          label="Areas"
          value={formatAreas(profile?.areas ?? [])}
          onPress={() => navigation.navigate('AreaSettings')}
        />
        <ListRow
          icon="bell"
          label="Reminders"
          value={reminderTimes}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
        <ModelConsentRow />
        <HealthSwitchRow />
      </CardList>
    </Section>
  );
}
