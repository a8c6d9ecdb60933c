import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/base/list-row';
import { Palette } from '@/constants/theme';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useHealthAccess } from '@/hooks/queries/use-health';
import { setHealthEnabled } from '@/lib/health/health-access';

import { ConnectHealthRow } from './connect-health-row';

export function HealthSwitchRow() {
  const access = useHealthAccess();
  const { mutate: saveHealthEnabled, isPending, variables } = useDatabaseMutation(setHealthEnabled);

  return (
    <>
      <SwitchRow
        icon="heart"
        label="Health data"
        // The switch moves at once, although the system's permission screen delays the save.
        isOn={isPending ? variables : access !== 'off'}
        onChange={(isOn) => {
          if (!isPending) saveHealthEnabled(isOn);
        }}
      />
      {access === 'disconnected' && (
        <View style={styles.connectRow}>
          <ConnectHealthRow />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  connectRow: { borderTopWidth: 1, borderTopColor: Palette.hairline },
});
