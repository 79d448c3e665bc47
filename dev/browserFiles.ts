import type { ReadableFile, TextDocument } from '../app/services/Files';
import type { FakeDevice } from '../test/fakes/fakeDevice';

const SNAPSHOT_KEY = 'tarn-preview-daily-snapshot';

async function downloadDocument({ name, mimeType, text }: TextDocument): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return true;
}

function pickBrowserFile(): Promise<ReadableFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** The snapshot is kept in `sessionStorage`, whose quota the simulated database does not share. */
export async function connectBrowserFiles(
  { files }: FakeDevice,
  isNewScenario: boolean,
): Promise<void> {
  files.saveDocument = downloadDocument;
  files.pickDocument = pickBrowserFile;
  files.snapshotText = isNewScenario ? null : sessionStorage.getItem(SNAPSHOT_KEY) || null;
  addEventListener('pagehide', () =>
    sessionStorage.setItem(SNAPSHOT_KEY, files.snapshotText ?? ''),
  );
}
