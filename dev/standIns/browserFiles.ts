import type { Files } from '@/services/types';
import { captureRef } from 'react-native-view-shot';

function downloadFile(fileName: string, url: string): boolean {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
  return true;
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFiles: Files = {
  shareJson: async (fileName, json) =>
    downloadFile(fileName, URL.createObjectURL(new Blob([json], { type: 'application/json' }))),
  shareViewImage: async (fileName, view) =>
    downloadFile(fileName, await captureRef(view, { result: 'data-uri' })),
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(undefined));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file && { name: file.name, sizeBytes: file.size, readText: () => file.text() });
      });
      input.click();
    }),
  // A browser leaves no copies behind.
  deleteTemporaryFiles: async () => undefined,
};
