import { describeBackupStatus } from '../backup-status';

const NOW = new Date('2027-01-19T08:00:00Z');
const SYNCED = { hasPendingRecords: false, unsyncedDayCount: 0, lastSyncedAt: NOW.toISOString() };

it.each([
  ['Backed up just now', {}, false],
  ['Backed up just now', {}, true],
  ['Backed up 3 hours ago', { lastSyncedAt: '2027-01-19T05:00:00.000Z' }, false],
  ['Backing up…', { hasPendingRecords: true }, true],
  ['2 days to back up', { hasPendingRecords: true, unsyncedDayCount: 2 }, false],
  ['Waiting to back up', { lastSyncedAt: null }, false],
])('reads %j for %j while isSyncing is %s', (expectedText, changes, isSyncing) => {
  expect(describeBackupStatus({ ...SYNCED, ...changes }, isSyncing, NOW)).toBe(expectedText);
});
