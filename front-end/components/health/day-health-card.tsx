import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card, CardList } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { ListRow } from '@/components/base/list-row';
import { PlaceholderBar } from '@/components/base/placeholder-bar';
import { Palette, Space } from '@/constants/theme';
import { TextStyles } from '@/constants/typography';
import { useHealthAccess, useHealthSnapshot } from '@/hooks/queries/use-health';
import { describeHealthValue, formatHealthValue } from '@/lib/health/format-health-value';
import { HEALTH_SIGNALS, type HealthSignal } from '@/types/health';
import type { DateString } from '@/types/journal';

import { ConnectHealthRow } from './connect-health-row';
import { HEALTH_APP_NAME, SIGNAL_ICONS, SIGNAL_LABELS } from './health-labels';

/** The window width, at the default text size, that four columns need. */
const FOUR_COLUMN_MIN_WIDTH = 320;

export function DayHealthCard({ date }: { date: DateString }) {
  const navigation = useNavigation();
  const access = useHealthAccess();

  if (access === 'connected') return <HealthValuesCard date={date} />;
  return (
    <CardList>
      {access === 'disconnected' ? (
        <ConnectHealthRow />
      ) : (
        <ListRow
          icon="heart"
          label="Health data"
          value="Off"
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </CardList>
  );
}

function HealthValuesCard({ date }: { date: DateString }) {
  const snapshot = useHealthSnapshot(date);
  return (
    <Card style={styles.card}>
      <View style={styles.cells}>
        {HEALTH_SIGNALS.map((signal) => (
          <SignalCell key={signal} signal={signal} value={snapshot?.[signal]} />
        ))}
      </View>
      {HEALTH_SIGNALS.every((signal) => snapshot?.[signal] === null) && (
        <AppText variant="footnote" color={Palette.muted} isCentered>
          {`Nothing shared for this day.\nChoose what to share in ${HEALTH_APP_NAME}.`}
        </AppText>
      )}
    </Card>
  );
}

/** `value` is undefined while it loads. */
function SignalCell({ signal, value }: { signal: HealthSignal; value?: number | null }) {
  const { width, fontScale } = useWindowDimensions();
  const description = value === undefined ? 'loading' : describeHealthValue(signal, value);
  return (
    <View
      accessible
      role="group"
      aria-label={`${SIGNAL_LABELS[signal]}: ${description}`}
      style={[styles.cell, { width: width / fontScale < FOUR_COLUMN_MIN_WIDTH ? '50%' : '25%' }]}
    >
      <Icon name={SIGNAL_ICONS[signal]} size={16} color={Palette.link} />
      <View style={styles.value}>
        {value === undefined ? (
          <PlaceholderBar width={44} />
        ) : (
          <AppText variant="label" color={value === null ? Palette.muted : Palette.primary}>
            {formatHealthValue(signal, value)}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color={Palette.muted}>
        {SIGNAL_LABELS[signal]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: Space.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: Space.md },
  cell: { alignItems: 'center', gap: 2 },
  value: { minHeight: TextStyles.label.lineHeight, justifyContent: 'center', marginTop: 2 },
});
