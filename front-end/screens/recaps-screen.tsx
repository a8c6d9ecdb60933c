import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/base/chip';
import { ScreenFrame } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { PremiumGate } from '@/components/premium/premium-gate';
import { RecapList } from '@/components/recaps/recap-list';
import { Sizes, Space } from '@/constants/theme';
import type { RecapKind } from '@/types/journal';

const KIND_OPTIONS: { value: RecapKind; label: string }[] = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
];

export function RecapsScreen() {
  const [kind, setKind] = useState<RecapKind>('week');
  return (
    <PremiumGate>
      <ScreenFrame>
        <ScreenHeader title="Recaps" />
        <View style={styles.kindPicker}>
          <ChipGroup<RecapKind>
            accessibilityLabel="Period"
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
          />
        </View>
        <RecapList key={kind} kind={kind} />
      </ScreenFrame>
    </PremiumGate>
  );
}

const styles = StyleSheet.create({
  kindPicker: { paddingHorizontal: Sizes.screenMargin, paddingBottom: Space.sm },
});
