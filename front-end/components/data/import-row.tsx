import { ListRow } from '@/components/base/list-row';
import { useImportPreview } from '@/hooks/mutations/use-import-preview';

import { ImportSheet } from './import-sheet';

export function ImportRow() {
  const { pickFile, preview } = useImportPreview();

  function pickAnotherFile() {
    preview.reset();
    pickFile();
  }

  return (
    <>
      <ListRow icon="download" label="Import a backup" onPress={pickFile} />
      {!preview.isIdle && (
        <ImportSheet
          preview={preview.data}
          error={preview.error}
          onPickAnotherFile={pickAnotherFile}
          onClose={preview.reset}
        />
      )}
    </>
  );
}
