import type { FileStorage } from '@/types/services';

const fileUrls: string[] = [];

/** Shares by downloading, and picks with a file input. */
export const browserFileStorage: FileStorage = {
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    fileUrls.push(link.href);
  },
  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      });
      input.click();
    });
  },
  async deleteTemporaryFiles() {
    for (const url of fileUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
