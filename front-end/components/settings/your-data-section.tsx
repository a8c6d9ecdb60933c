import { DeleteAccountRow } from '@/components/account/delete-account-row';
import { DeleteDataRow } from '@/components/account/delete-data-row';
import { CardList } from '@/components/base/card';
import { Section } from '@/components/base/section';
import { ExportRow } from '@/components/data/export-row';
import { ImportRow } from '@/components/data/import-row';
import { AppLockRow } from '@/components/lock/app-lock-row';
import { useSettings } from '@/hooks/queries/use-settings';

export function YourDataSection() {
  const { sessionState } = useSettings().session;
  return (
    <Section title="Your data">
      <CardList>
        <AppLockRow />
        <ExportRow />
        <ImportRow />
        <DeleteDataRow />
        {sessionState === 'signed_in' && <DeleteAccountRow />}
      </CardList>
    </Section>
  );
}
