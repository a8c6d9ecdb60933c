import { useNavigation } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';

import { CardList } from '@/components/base/card';
import { ListRow } from '@/components/base/list-row';
import { Palette } from '@/constants/theme';
import { OFFERS } from '@/content/offers';
import { showToast } from '@/hooks/feedback';
import { useEntitlement } from '@/hooks/use-entitlement';
import { parseDate } from '@/lib/day/dates';
import { getWallClock } from '@/lib/day/wall-clock';
import { useJournalTime } from '@/stores/time-store';
import type { Entitlement } from '@/types/billing';
import type { Timestamp } from '@/types/journal';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

const PLAN_LABELS: Record<Entitlement['plan'], string> = {
  none: 'Free plan',
  trial: 'Free trial',
  monthly: OFFERS.monthly.name,
  yearly: OFFERS.yearly.name,
};

function formatExpiry(expiresAt: Timestamp, timeZone: string): string {
  const { date } = getWallClock(new Date(expiresAt), timeZone);
  return `Until ${parseDate(date).format('D MMM YYYY')}`;
}

function openStoreSubscriptions() {
  Linking.openURL(STORE_SUBSCRIPTIONS_URL).catch(() =>
    showToast("The store didn't open. Look for Subscriptions in your app store account."),
  );
}

export function SubscriptionRows() {
  const navigation = useNavigation();
  const { premium, plan, expiresAt } = useEntitlement();
  const { timeZone } = useJournalTime();

  if (!premium) {
    return (
      <CardList>
        <ListRow
          icon="star"
          label={PLAN_LABELS.none}
          value="See Premium"
          onPress={() => navigation.navigate('Paywall')}
        />
      </CardList>
    );
  }
  return (
    <CardList>
      <ListRow
        icon="star"
        iconColor={Palette.sun}
        label={PLAN_LABELS[plan]}
        value={expiresAt === null ? 'Active' : formatExpiry(expiresAt, timeZone)}
      />
      <ListRow icon="external-link" label="Manage subscription" onPress={openStoreSubscriptions} />
    </CardList>
  );
}
