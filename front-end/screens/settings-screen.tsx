import { AccountCard } from '@/components/account/account-card';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { Section } from '@/components/base/section';
import { SubscriptionRows } from '@/components/premium/subscription-rows';
import { AboutSection } from '@/components/settings/about-section';
import { YourDataSection } from '@/components/settings/your-data-section';
import { YourDaySection } from '@/components/settings/your-day-section';

export function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <AccountCard />
      <YourDaySection />
      <Section title="Premium">
        <SubscriptionRows />
      </Section>
      <YourDataSection />
      <AboutSection />
    </Screen>
  );
}
