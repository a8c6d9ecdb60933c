import { CardList } from '@/components/base/card';
import { ListRow } from '@/components/base/list-row';
import { Sheet } from '@/components/base/sheet';
import { CRISIS_REGIONS, type CrisisRegion } from '@/content/crisis-lines';

interface CountrySheetProps {
  onSelect(region: CrisisRegion): void;
  onClose(): void;
}

export function CountrySheet({ onSelect, onClose }: CountrySheetProps) {
  return (
    <Sheet
      title="Where are you?"
      description="If your country isn't here, your local emergency number can help."
      onClose={onClose}
    >
      <CardList>
        {CRISIS_REGIONS.map((region) => (
          <ListRow
            key={region.code}
            label={region.name}
            value={region.callNumber}
            onPress={() => onSelect(region)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
