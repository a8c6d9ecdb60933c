import { Button } from '@/components/base/button';
import { Notice } from '@/components/base/notice';
import { Sheet } from '@/components/base/sheet';
import { EXPORT_FAILURE_MESSAGE, useExportJournal } from '@/hooks/mutations/use-export-journal';
import { useJournalSize } from '@/hooks/queries/use-journal-size';
import { formatMonth } from '@/lib/day/dates';
import { formatCount } from '@/lib/text/format-count';

import { FileSummaryCard } from './file-summary-card';

export function ExportSheet({ onClose }: { onClose(): void }) {
  const journalSize = useJournalSize();
  const { exportJournal, isExporting, hasFailed, progress } = useExportJournal({
    onSuccess: onClose,
    // A notice beside the button replaces the toast.
    onError: () => undefined,
  });
  if (!journalSize) return null;

  const { dayCount, firstDate } = journalSize;
  return (
    <Sheet
      title="Export your journal"
      description="One file with your days, recaps and settings, and no health data. Anyone who has it can read it, so keep it somewhere private."
      onClose={onClose}
      isLocked={isExporting}
    >
      <FileSummaryCard
        icon="book-open"
        title={firstDate ? formatCount(dayCount, 'day') : 'No days yet'}
        detail={firstDate ? `Since ${formatMonth(firstDate)}` : 'The file will hold your settings'}
        progress={isExporting ? { accessibilityLabel: 'Exporting', fraction: progress } : undefined}
      />
      {hasFailed && <Notice message={EXPORT_FAILURE_MESSAGE} />}
      <Button label="Save or share" icon="share" isBusy={isExporting} onPress={exportJournal} />
      <Button label="Cancel" variant="secondary" isDisabled={isExporting} onPress={onClose} />
    </Sheet>
  );
}
