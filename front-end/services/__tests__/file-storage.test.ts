import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileStorage } from '../file-storage';

const mockTextByUri = new Map<string, string>();

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
  }
  class Directory extends Entry {
    exists = true;
    create() {}
    delete() {
      for (const uri of mockTextByUri.keys()) {
        if (uri.startsWith(`${this.uri}/`)) mockTextByUri.delete(uri);
      }
    }
  }
  class File extends Entry {
    write(text) {
      mockTextByUri.set(this.uri, text);
    }
    async text() {
      return mockTextByUri.get(this.uri);
    }
    async move(directory) {
      const text = mockTextByUri.get(this.uri);
      mockTextByUri.delete(this.uri);
      this.uri = `${directory.uri}/${this.uri.split('/').pop()}`;
      this.write(text);
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

function pickDocument(platform: string, uri: string) {
  Platform.OS = platform;
  mockTextByUri.set(uri, '{}');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, size: 2 }] });
  return fileStorage.pickFile();
}

beforeEach(() => mockTextByUri.clear());

it('keeps a shared file after the share sheet closes', async () => {
  await fileStorage.shareJsonFile('journal.json', '{}');

  expect(mockTextByUri.get(shareAsync.mock.lastCall[0])).toBe('{}');
});

it('keeps only the latest shared file', async () => {
  await fileStorage.shareJsonFile('first.json', 'first');
  await fileStorage.shareJsonFile('second.json', 'second');

  expect([...mockTextByUri.values()]).toEqual(['second']);
});

it('deletes a shared file with the temporary files', async () => {
  await fileStorage.shareJsonFile('journal.json', '{}');

  await fileStorage.deleteTemporaryFiles();

  expect(mockTextByUri.size).toBe(0);
});

it('returns null when the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileStorage.pickFile()).toBeNull();
});

it.each(['ios', 'android'])(
  'returns the size and text of a picked file on %s',
  async (platform) => {
    const file = await pickDocument(platform, 'file:///tmp/journal.json');

    expect([file.byteCount, await file.readText()]).toEqual([2, '{}']);
  },
);

it('deletes the copy that the iOS picker made with the temporary files', async () => {
  await pickDocument('ios', 'file:///tmp/Inbox/journal.json');

  await fileStorage.deleteTemporaryFiles();

  expect(mockTextByUri.size).toBe(0);
});

it('never moves or deletes the document picked on Android', async () => {
  await pickDocument('android', 'content://downloads/journal.json');

  await fileStorage.deleteTemporaryFiles();

  expect([...mockTextByUri.keys()]).toEqual(['content://downloads/journal.json']);
});
