import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** Returns the absolute path of every file below `directory`, or none if it does not exist. */
export function listFiles(directory) {
  if (!fs.existsSync(directory)) {
    return [];
  }
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

export function readText(...pathSegments) {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

/** Creates a directory that is deleted after the tests. Call it at the top level of a test file. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tarn-android-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}
