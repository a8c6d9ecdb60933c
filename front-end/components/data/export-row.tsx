import { useState } from 'react';

import { ListRow } from '@/components/base/list-row';

import { ExportSheet } from './export-sheet';

export function ExportRow() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow icon="share" label="Export JSON" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ExportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
