import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { AREA_ICONS } from '@/components/day/area-pill';
import { AreaColors, Palette, Space } from '@/constants/theme';
import { AREA_DESCRIPTIONS } from '@/content/labels';
import type { AreaSelection } from '@/hooks/use-area-selection';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { AREAS, type Area } from '@/types/journal';

interface AreaPickerProps {
  selection: AreaSelection;
  /** Leaves out the descriptions, to fit a sheet. */
  isCompact?: boolean;
}

interface AreaTileProps {
  area: Area;
  isPicked: boolean;
  isCompact: boolean;
}

export function AreaPicker({ selection, isCompact = false }: AreaPickerProps) {
  const isSingleColumn = useHasLargeText();
  return (
    <View style={styles.grid}>
      {AREAS.map((area) => {
        const isPicked = selection.areas.includes(area);
        return (
          <Touchable
            key={area}
            role="checkbox"
            aria-label={area}
            aria-checked={isPicked}
            accessibilityHint={AREA_DESCRIPTIONS[area]}
            onPress={() => selection.toggleArea(area)}
            style={[styles.cell, isSingleColumn && styles.fullWidth]}
          >
            <AreaTile area={area} isPicked={isPicked} isCompact={isCompact} />
          </Touchable>
        );
      })}
    </View>
  );
}

function AreaTile({ area, isPicked, isCompact }: AreaTileProps) {
  const color = AreaColors[area];
  const tint = isPicked ? color : undefined;
  const borderStyle = isPicked && { borderColor: color };

  if (isCompact) {
    return (
      <Card tint={tint} style={[styles.compactTile, borderStyle]}>
        <Icon name={isPicked ? 'check-circle' : AREA_ICONS[area]} size={18} color={color} />
        <AppText variant="label">{area}</AppText>
      </Card>
    );
  }
  return (
    <Card tint={tint} style={[styles.tile, borderStyle]}>
      <View style={styles.icons}>
        <Icon name={AREA_ICONS[area]} size={22} color={color} />
        {isPicked && <Icon name="check-circle" color={color} />}
      </View>
      <AppText variant="heading">{area}</AppText>
      <AppText variant="small" color={Palette.secondary}>
        {AREA_DESCRIPTIONS[area]}
      </AppText>
    </Card>
  );
}

/** Says how many areas are picked, or why a pick was refused. */
export function AreaSelectionStatus({ selection }: { selection: AreaSelection }) {
  return (
    <AppText
      variant="caption"
      aria-live="polite"
      isCentered
      color={selection.isPickBlocked ? Palette.sun : Palette.muted}
    >
      {selection.statusMessage}
    </AppText>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
  tile: { flexGrow: 1, paddingVertical: Space.md, paddingHorizontal: 14 },
  compactTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    paddingHorizontal: Space.md,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 10 },
});
