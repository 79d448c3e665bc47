import type { Files, ReadableFile, TextDocument } from '../../app/services/Files';

export interface FakeFiles extends Files {
  savedDocuments: TextDocument[];
  /** What the user picks in the file picker; null cancels it. */
  pickedDocument: ReadableFile | null;
  isDirectoryPickerCanceled: boolean;
  snapshotText: string | null;
  /** Makes every write reject. */
  isDiskFull: boolean;
}

export function createReadableFile(text: string): ReadableFile {
  return { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createFakeFiles(): FakeFiles {
  function assertFreeSpace(): void {
    if (files.isDiskFull) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
  }

  const files: FakeFiles = {
    savedDocuments: [],
    pickedDocument: null,
    isDirectoryPickerCanceled: false,
    snapshotText: null,
    isDiskFull: false,
    async saveDocument(document) {
      if (files.isDirectoryPickerCanceled) {
        return false;
      }
      assertFreeSpace();
      files.savedDocuments.push(document);
      return true;
    },
    pickDocument: async () => files.pickedDocument,
    openSnapshot: async () =>
      files.snapshotText === null ? null : createReadableFile(files.snapshotText),
    async writeSnapshot(text) {
      assertFreeSpace();
      files.snapshotText = text;
    },
    async deleteSnapshot() {
      files.snapshotText = null;
    },
  };
  return files;
}
