import fs from 'node:fs';
import path from 'node:path';
import { runExpo } from './support/commands';
import { createTemporaryDirectory, listFiles, readText } from './support/files';

const MAX_BYTECODE_BYTES = 6_000_000;
const MAX_ASSET_BYTES = 4_500_000;

// The Hermes compiler is not published for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const describeWithBytecode = hasHermesCompiler ? describe : describe.skip;
const outputDirectory = createTemporaryDirectory();

// With a source map, Hermes leaves debug information out of the bytecode, as in a release build.
beforeAll(() => {
  const args = [
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  runExpo(hasHermesCompiler ? args : [...args, '--no-bytecode']);
});

function findOutputFile(extension) {
  return listFiles(outputDirectory).find((file) => file.endsWith(extension));
}

function listBundledSources() {
  return JSON.parse(readText(findOutputFile('.map'))).sources;
}

describe('the Android export', () => {
  it('contains the Android adapters', () => {
    expect(listBundledSources()).toContain('/app/services/android/androidInstalledApps.ts');
  });

  it.each(['/dev/', '/test/', '/bench/'])('contains nothing from %s', (directory) => {
    expect(listBundledSources().filter((source) => source.startsWith(directory))).toEqual([]);
  });

  it('has at most 4.5 MB of assets', () => {
    const assetFiles = listFiles(path.join(outputDirectory, 'assets'));

    const totalBytes = assetFiles.reduce((sum, file) => sum + fs.statSync(file).size, 0);

    expect(totalBytes).toBeGreaterThan(0);
    expect(totalBytes).toBeLessThanOrEqual(MAX_ASSET_BYTES);
  });
});

describeWithBytecode('the Hermes bytecode', () => {
  it('is at most 6 MB', () => {
    expect(fs.statSync(findOutputFile('.hbc')).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });
});
