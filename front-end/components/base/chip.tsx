import { StyleSheet, View } from 'react-native';

import { Palette, Radii, Sizes, Space } from '@/constants/theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** When set, the chip is a radio button. */
  isSelected?: boolean;
  isStretched?: boolean;
}

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Makes the chips share the full width. */
  isStretched?: boolean;
}

export function Chip({ label, onPress, isSelected, isStretched }: ChipProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchTarget, isStretched && styles.stretched]}
    >
      <View
        style={[styles.chip, isStretched && styles.stretchedChip, isSelected && styles.selected]}
      >
        <AppText
          variant="tag"
          color={isSelected ? Palette.primary : Palette.secondary}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isStretched = false,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          isStretched={isStretched}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: Sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingVertical: Space.sm,
    paddingHorizontal: 13,
    borderRadius: Radii.round,
    borderWidth: 1,
    borderColor: Palette.hairline,
    backgroundColor: Palette.control,
  },
  selected: { borderColor: Palette.link, backgroundColor: Palette.controlSelected },
  label: { fontSize: 13, lineHeight: 18, textAlign: 'center' },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Space.sm },
  stretchedChip: { paddingHorizontal: Space.xs },
  stretched: { flexGrow: 1, flexBasis: '40%' },
});
