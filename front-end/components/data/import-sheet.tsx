import { Button } from '@/components/base/button';
import { Notice } from '@/components/base/notice';
import { Sheet } from '@/components/base/sheet';
import { useImportJournal } from '@/hooks/mutations/use-import-journal';
import { describeImportError } from '@/lib/export/describe-import-error';
import type { ImportPreview } from '@/lib/export/preview-import';
import { formatPeriodRange } from '@/lib/recap/periods';
import { formatCount } from '@/lib/text/format-count';
import { useJournalDate } from '@/stores/time-store';

import { FileSummaryCard } from './file-summary-card';

interface ImportSheetProps {
  /** Undefined while the file is being read, and when it is rejected. */
  preview: ImportPreview | undefined;
  error: Error | null;
  onPickAnotherFile(): void;
  onClose(): void;
}

function describeAddition({ file, newDayCount }: ImportPreview): string {
  const skippedDayCount = file.days.length - newDayCount;
  return skippedDayCount === 0
    ? 'This only adds days. Your other days and your settings stay as they are.'
    : `This phone already has ${formatCount(skippedDayCount, 'day')} from this backup. Nothing you have here is replaced.`;
}

/** Every branch returns a `Sheet` at its root, so one sheet stays open across the states. */
export function ImportSheet({ preview, error, onPickAnotherFile, onClose }: ImportSheetProps) {
  const { importJournal, isImporting, hasFailed, progress } = useImportJournal(onClose);
  const journalDate = useJournalDate();
  const retryButtons = (
    <>
      <Button label="Choose another file" onPress={onPickAnotherFile} />
      <Button label="Close" variant="secondary" onPress={onClose} />
    </>
  );

  if (error) {
    return (
      <Sheet
        title="Nothing was imported"
        description="Your journal is unchanged."
        onClose={onClose}
      >
        <Notice icon="file" message={describeImportError(error)} />
        {retryButtons}
      </Sheet>
    );
  }

  if (!preview) {
    return (
      <Sheet title="Import a backup" onClose={onClose}>
        <FileSummaryCard icon="file-text" title="Reading the file" detail="Nothing changes yet" />
        <Button label="Checking" isBusy onPress={onClose} />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }

  const { file, newDayCount, newDateRange } = preview;
  if (!newDateRange) {
    const hasDays = file.days.length > 0;
    return (
      <Sheet title="Nothing new to add" onClose={onClose}>
        <FileSummaryCard
          icon={hasDays ? 'check' : 'file'}
          title={hasDays ? formatCount(file.days.length, 'day') : 'No days'}
          detail={hasDays ? 'Already in your journal' : 'This backup holds only settings'}
        />
        {retryButtons}
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Import a backup"
      description={describeAddition(preview)}
      onClose={onClose}
      isLocked={isImporting}
    >
      <FileSummaryCard
        icon="book-open"
        title={formatCount(newDayCount, 'new day')}
        detail={formatPeriodRange('month', newDateRange, journalDate)}
        progress={isImporting ? { accessibilityLabel: 'Importing', fraction: progress } : undefined}
      />
      {hasFailed && (
        <Notice message="Nothing was added. Check that this phone has free space, then try again." />
      )}
      <Button
        label={`Add ${formatCount(newDayCount, 'day')}`}
        isBusy={isImporting}
        onPress={() => importJournal(file)}
      />
      <Button label="Cancel" variant="secondary" isDisabled={isImporting} onPress={onClose} />
    </Sheet>
  );
}
