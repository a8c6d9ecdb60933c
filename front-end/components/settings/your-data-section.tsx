import { DeleteAccountSheet } from '@/components/account/delete-account-sheet';
import { DeleteDataSheet } from '@/components/account/delete-data-sheet';
import { CardList } from '@/components/base/card';
import { Section } from '@/components/base/section';
import { ExportSheet } from '@/components/data/export-sheet';
import { ImportRow } from '@/components/data/import-row';
import { AppLockRow } from '@/components/lock/app-lock-row';
import { useSettings } from '@/hooks/queries/use-settings';

import { SheetRow } from './sheet-row';

export function YourDataSection() {
  const { sessionState } = useSettings().session;
  return (
    <Section title="Your data">
      <CardList>
        <AppLockRow />
        <SheetRow icon="share" label="Export JSON" sheet={ExportSheet} />
        <ImportRow />
        <SheetRow icon="trash-2" label="Delete all data" sheet={DeleteDataSheet} />
        {sessionState === 'signed_in' && (
          <SheetRow icon="user-x" label="Delete account" sheet={DeleteAccountSheet} />
        )}
      </CardList>
    </Section>
  );
}
