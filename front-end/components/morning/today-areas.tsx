import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AreaPicker, AreaSelectionStatus } from '@/components/areas/area-picker';
import { Button } from '@/components/base/button';
import { Sheet } from '@/components/base/sheet';
import { TextButton } from '@/components/base/text-button';
import { AreaPills } from '@/components/day/area-pill';
import { Space } from '@/constants/theme';
import { useAreaSelection } from '@/hooks/use-area-selection';
import type { Area } from '@/types/journal';

interface TodayAreasProps {
  areas: Area[];
  onChange(areas: Area[]): void;
}

/** Today's areas, with a sheet that overrides them for this morning. */
export function TodayAreas({ areas, onChange }: TodayAreasProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <AreaPills areas={areas} />
      <TextButton
        label="Change"
        accessibilityLabel="Change today's areas"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TodayAreasSheet areas={areas} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

function TodayAreasSheet({ areas, onChange, onClose }: TodayAreasProps & { onClose(): void }) {
  const selection = useAreaSelection(areas);

  function applySelection() {
    onChange(selection.areas);
    onClose();
  }

  return (
    <Sheet
      title="Just for today"
      description="Your usual areas are back tomorrow."
      onClose={onClose}
    >
      <AreaPicker selection={selection} isCompact />
      <AreaSelectionStatus selection={selection} />
      <Button
        label="Use these today"
        isDisabled={selection.areas.length === 0}
        onPress={applySelection}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: Space.md,
    marginBottom: -Space.xs,
  },
});
