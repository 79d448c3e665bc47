import { runCommand } from './support/commands';
import { createTemporaryDirectory } from './support/files';
import { runJunit } from './support/junit';
import { listLocalModules } from './support/localModules';

const outputDirectory = createTemporaryDirectory();
const localModules = listLocalModules();
const modulesWithTests = localModules.filter(({ testFiles }) => testFiles.length > 0);

describe('ktlint', () => {
  it.each(localModules)('reports nothing in $name', ({ mainFiles, testFiles }) => {
    const report = runCommand('ktlint', [
      '--relative',
      '--log-level=error',
      ...mainFiles,
      ...testFiles,
    ]);

    expect(report).toBe('');
  });
});

describe('JUnit', () => {
  it.each(modulesWithTests)('passes the tests of $name', (localModule) => {
    const report = runJunit(localModule, outputDirectory);

    expect(report).toMatch(/^OK \([1-9]\d* tests?\)$/m);
  });
});
