import fs from 'node:fs';
import path from 'node:path';
import { runExpo } from './commands';
import { PROJECT_ROOT } from './files';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/** Generates `android/` in a copy of the project, because prebuild also edits package.json. */
export function runPrebuild(outputDirectory) {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--platform', 'android', '--no-install'], outputDirectory);
}
