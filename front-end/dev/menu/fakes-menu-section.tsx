import { useStore } from 'zustand';

import { AppText } from '@/components/base/app-text';
import { CardList } from '@/components/base/card';
import { SwitchRow } from '@/components/base/list-row';
import { Section } from '@/components/base/section';
import { Palette } from '@/constants/theme';
import { devServices } from '@/dev/dev-services';
import { DEFAULT_FAKE_SETTINGS } from '@/dev/fakes/fake-settings';
import { fakeSettings } from '@/dev/persisted-settings';
import type { ReminderKind } from '@/types/services';

import { MenuActions, MenuChoice } from './menu-controls';

const CHOICES = [
  { name: 'databaseMode', label: 'Database', values: ['normal', 'writes_fail', 'reads_fail'] },
  { name: 'healthMode', label: 'Health data', values: ['full', 'partial', 'denied', 'slow'] },
  {
    name: 'billingMode',
    label: 'Store',
    values: ['succeed', 'cancel', 'fail', 'timeout', 'unavailable'],
  },
  {
    name: 'authenticationResult',
    label: 'App lock (browser only)',
    values: ['success', 'cancelled', 'unavailable'],
  },
  {
    name: 'reminderPermission',
    label: 'Notification permission',
    values: ['granted', 'denied', 'blocked'],
  },
] as const;

export function FakesMenuSection({ onClose }: { onClose(): void }) {
  const settings = useStore(fakeSettings);
  const { morning, evening } = devServices.reminders.getSchedule();

  function tapReminder(kind: ReminderKind) {
    onClose();
    devServices.reminders.simulateTap(kind);
  }

  return (
    <Section title="Fakes">
      <CardList>
        <SwitchRow
          label="Offline"
          isOn={settings.isOffline}
          onChange={(isOffline) => fakeSettings.setState({ isOffline })}
        />
        <SwitchRow
          label="Purchase to restore"
          isOn={settings.hasEarlierPurchase}
          onChange={(hasEarlierPurchase) => fakeSettings.setState({ hasEarlierPurchase })}
        />
      </CardList>
      {CHOICES.map(({ name, label, values }) => (
        <MenuChoice<string>
          key={name}
          label={label}
          values={values}
          value={settings[name]}
          onChange={(value) => fakeSettings.setState({ [name]: value })}
        />
      ))}
      <AppText variant="small" color={Palette.secondary}>
        {`Scheduled reminders: ${morning.length} morning, ${evening.length} evening`}
      </AppText>
      <MenuActions
        actions={{
          'Tap morning reminder': () => tapReminder('morning'),
          'Tap evening reminder': () => tapReminder('evening'),
          'End subscription': () =>
            fakeSettings.setState({ entitlement: DEFAULT_FAKE_SETTINGS.entitlement }),
        }}
      />
    </Section>
  );
}
