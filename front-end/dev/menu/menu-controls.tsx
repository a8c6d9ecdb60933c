import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Chip, ChipGroup } from '@/components/base/chip';
import { Palette, Space } from '@/constants/theme';

interface MenuChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of buttons, one for each label. */
export function MenuActions({ actions }: { actions: Record<string, () => unknown> }) {
  return (
    <View style={styles.actions}>
      {Object.entries(actions).map(([label, runAction]) => (
        <Chip key={label} label={label} onPress={() => runAction()} />
      ))}
    </View>
  );
}

export function MenuChoice<Value extends string>({
  label,
  values,
  ...groupProps
}: MenuChoiceProps<Value>) {
  return (
    <View>
      <AppText variant="small" color={Palette.secondary}>
        {label}
      </AppText>
      <ChipGroup
        accessibilityLabel={label}
        options={values.map((value) => ({ value, label: value }))}
        {...groupProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Space.sm },
});
