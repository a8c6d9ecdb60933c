import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { PlaceholderBar } from '@/components/base/placeholder-bar';
import { TextButton } from '@/components/base/text-button';
import { Palette, Space } from '@/constants/theme';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { usePendingStatus } from '@/hooks/queries/use-recaps';
import { generateRecap } from '@/lib/recap/generate-recap';
import type { RecapPeriod } from '@/lib/recap/periods';

/** Explains why a recap has no text yet. */
export function PendingRecap({ period }: { period: RecapPeriod }) {
  const status = usePendingStatus(period);

  if (status === 'failed') {
    return (
      <View style={styles.container}>
        <View style={styles.titleLine}>
          <Icon name="clock" size={15} color={Palette.sun} />
          <AppText variant="label" color={Palette.sun}>
            Waiting to retry
          </AppText>
        </View>
        <AppText variant="small" color={Palette.secondary}>
          {"The AI model didn't answer. We'll ask again the next time you open Morrow."}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <AppText variant="small" color={Palette.secondary}>
        {status === 'restoring'
          ? 'Waiting for all your days to arrive…'
          : `Reading back through your ${period.kind}…`}
      </AppText>
      <PlaceholderBar width="92%" />
      <PlaceholderBar width="64%" />
    </View>
  );
}

/** Offers the on-phone text after the model has failed. Otherwise it renders nothing. */
export function WriteOnPhoneButton({ period: { kind, periodStart } }: { period: RecapPeriod }) {
  const status = usePendingStatus({ kind, periodStart });
  const { mutate, isPending } = useDatabaseMutation(generateRecap);
  if (status !== 'failed') return null;
  return (
    <TextButton
      icon="smartphone"
      label="Write it on this phone"
      isDisabled={isPending}
      onPress={() => mutate({ kind, periodStart, skipsModel: true })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: Space.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: { alignSelf: 'flex-start', marginBottom: -Space.sm },
});
