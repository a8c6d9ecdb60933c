import { useNavigation } from '@react-navigation/native';

import { CardList } from '@/components/base/card';
import { ListRow } from '@/components/base/list-row';
import { useLatestWeekRecap } from '@/hooks/queries/use-recaps';
import { useSettings } from '@/hooks/queries/use-settings';
import { useEntitlement } from '@/hooks/use-entitlement';
import { formatDateRange } from '@/lib/day/dates';

/** Links a premium user to the latest weekly recap until it has been opened. */
export function RecapReadyCard() {
  return useEntitlement().premium ? <LatestRecapLink /> : null;
}

function LatestRecapLink() {
  const navigation = useNavigation();
  const { viewedRecapStart } = useSettings().device;
  const recap = useLatestWeekRecap();
  if (!recap || recap.periodStart === viewedRecapStart) return null;

  const { kind, periodStart, periodEnd } = recap;
  return (
    <CardList>
      <ListRow
        icon="book-open"
        label="Your week is ready"
        description={formatDateRange({ startDate: periodStart, endDate: periodEnd })}
        onPress={() => navigation.navigate('RecapDetail', { kind, periodStart })}
      />
    </CardList>
  );
}
