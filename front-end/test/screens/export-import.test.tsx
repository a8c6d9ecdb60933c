import { act, screen, waitFor } from '@testing-library/react-native';

import { countDays } from '@/db/day-reads';
import { buildClosedDay } from '@/test/setup/build-day';
import { buildPickedFile, EXPORT_FIXTURE_TEXT } from '@/test/setup/export-fixture';
import { launchApp, press, setFakeSettings } from '@/test/setup/launch-app';

async function openExportSheet() {
  const device = await launchApp({ days: [buildClosedDay({ date: '2027-01-12' })] });
  await press('Settings');
  await press('Export JSON');
  return device.services.fileStorage;
}

async function pickBackup(pickedFile: unknown, options = {}) {
  const device = await launchApp(options);
  device.services.fileStorage.pickFile.mockResolvedValue(pickedFile);
  await press('Settings');
  await press('Import a backup');
  // TanStack Query reports the picker's result in a timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return device;
}

describe('export', () => {
  it('shares a file that holds the journal', async () => {
    const { shareJsonFile } = await openExportSheet();

    await press('Save or share');

    await waitFor(() =>
      expect(shareJsonFile).toHaveBeenCalledWith(
        'morrow-2027-01-19.json',
        expect.stringContaining('Got the notes done.'),
      ),
    );
  });

  it('shows progress until the share sheet closes', async () => {
    const { shareJsonFile } = await openExportSheet();
    shareJsonFile.mockReturnValue(new Promise(() => undefined));

    await press('Save or share');

    expect(await screen.findByRole('progressbar', { name: 'Exporting' })).toBeOnTheScreen();
  });

  it('says what to do when the file cannot be written', async () => {
    const { shareJsonFile } = await openExportSheet();
    shareJsonFile.mockRejectedValue(new Error('ENOSPC'));

    await press('Save or share');

    expect(await screen.findByText(/The file couldn't be made/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('shows how many days it would add before it writes any', async () => {
    const device = await pickBackup(buildPickedFile(EXPORT_FIXTURE_TEXT), {
      days: [buildClosedDay({ date: '2027-01-12' })],
    });

    expect(await screen.findByText('2 new days')).toBeOnTheScreen();
    expect(await device.services.database.read(countDays)).toBe(1);
  });

  it('adds the days on confirmation', async () => {
    const device = await pickBackup(buildPickedFile(EXPORT_FIXTURE_TEXT));

    await press('Add 3 days');

    expect(await screen.findByText('3 days added to your journal.')).toBeOnTheScreen();
    expect(await device.services.database.read(countDays)).toBe(3);
  });

  it('has nothing to add when the same file is picked again', async () => {
    await pickBackup(buildPickedFile(EXPORT_FIXTURE_TEXT));
    await press('Add 3 days');

    await press('Import a backup');

    expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen();
  });

  it('stays on Settings when the picker is cancelled', async () => {
    await pickBackup(null);

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  it('names the cause of a rejected file', async () => {
    await pickBackup(buildPickedFile(EXPORT_FIXTURE_TEXT.slice(0, 900)));

    expect(await screen.findByText(/cut short or damaged/)).toBeOnTheScreen();
  });

  it('says so when the file cannot be read', async () => {
    await pickBackup({ byteCount: 1, readText: () => Promise.reject(new Error('EACCES')) });

    expect(await screen.findByText(/This file couldn't be read/)).toBeOnTheScreen();
  });

  it('reads another file after a rejected one', async () => {
    const { services } = await pickBackup(buildPickedFile(''));
    services.fileStorage.pickFile.mockResolvedValue(buildPickedFile(EXPORT_FIXTURE_TEXT));

    await press('Choose another file');

    expect(await screen.findByText('3 new days')).toBeOnTheScreen();
  });

  it('can be retried after a failed save', async () => {
    const device = await pickBackup(buildPickedFile(EXPORT_FIXTURE_TEXT));
    await setFakeSettings(device, { databaseMode: 'writes_fail' });
    await press('Add 3 days');
    await screen.findByText(/Nothing was added/);
    await setFakeSettings(device, { databaseMode: 'normal' });

    await press('Add 3 days');

    expect(await screen.findByText('3 days added to your journal.')).toBeOnTheScreen();
  });
});
