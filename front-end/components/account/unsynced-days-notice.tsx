import { Notice } from '@/components/base/notice';
import { useBackupStatus } from '@/hooks/queries/use-backup-status';
import { formatCount } from '@/lib/text/format-count';

/** Warns about days that removing the journal would lose. It renders nothing if there are none. */
export function UnsyncedDaysNotice() {
  const dayCount = useBackupStatus()?.unsyncedDayCount ?? 0;
  if (dayCount === 0) return null;
  const subject = formatCount(dayCount, "day isn't", "days aren't");
  return (
    <Notice
      icon="cloud-off"
      message={`${subject} backed up yet, and would be lost if you remove the journal.`}
    />
  );
}
