import { useState, type ComponentType } from 'react';

import type { IconName } from '@/components/base/icon';
import { ListRow } from '@/components/base/list-row';

interface SheetRowProps {
  icon: IconName;
  label: string;
  sheet: ComponentType<{ onClose(): void }>;
}

/** A row that mounts `sheet` when it is pressed. */
export function SheetRow({ icon, label, sheet: SheetComponent }: SheetRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow icon={icon} label={label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SheetComponent onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
