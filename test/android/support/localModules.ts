import fs from 'node:fs';
import path from 'node:path';
import { listFiles, PROJECT_ROOT } from './files';

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');

function listKotlinFiles(directory) {
  return listFiles(directory).filter((file) => file.endsWith('.kt'));
}

function describeModule(name) {
  const directory = path.join(MODULES_DIRECTORY, name);
  return {
    name,
    directory,
    mainFiles: listKotlinFiles(path.join(directory, 'android/src/main/java')),
    testFiles: listKotlinFiles(path.join(directory, 'android/src/test/java')),
  };
}

/** Returns every directory in `modules/`, so that a new module is tested without registration. */
export function listLocalModules() {
  return fs
    .readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => describeModule(entry.name));
}
