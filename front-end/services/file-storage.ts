import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileStorage, PickedFile } from '@/types/services';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'journal-files');
}

async function deleteTemporaryFiles(): Promise<void> {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}

function createTemporaryDirectory(): Directory {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return directory;
}

async function shareJsonFile(fileName: string, text: string): Promise<void> {
  await deleteTemporaryFiles();
  const file = new File(createTemporaryDirectory(), fileName);
  file.write(text);
  // The file is kept: on Android the receiving app may read it after `shareAsync` has resolved.
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: mail and drive apps often label JSON as text or as binary data.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  // iOS returns a copy in the app's tmp directory, which `deleteTemporaryFiles` does not cover.
  // Android returns the user's own document.
  if (Platform.OS === 'ios') await file.move(createTemporaryDirectory(), { overwrite: true });
  return { byteCount: asset.size ?? file.size, readText: () => file.text() };
}

export const fileStorage: FileStorage = { shareJsonFile, pickFile, deleteTemporaryFiles };
