import { runCommand } from './support/commands';
import { findDefinitionFile, getClassName } from './support/kotlinSource';
import { listLocalModules } from './support/localModules';

let linkedProjects;

beforeAll(() => {
  const args = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    'android',
    '--json',
  ];
  const { modules } = JSON.parse(runCommand(process.execPath, args));
  linkedProjects = modules.flatMap((linkedModule) => linkedModule.projects);
});

function findProject(name) {
  return linkedProjects.find((project) => project.name === name);
}

describe('autolinking', () => {
  it.each(listLocalModules())('registers the Kotlin class of $name', (localModule) => {
    const expectedClassName = getClassName(findDefinitionFile(localModule));

    expect(findProject(localModule.name)).toMatchObject({
      modules: [{ classifier: expectedClassName }],
    });
  });

  it('registers the package that keeps one activity alive', () => {
    expect(findProject('launcher').packages).toEqual(['app.tarn.modules.launcher.LauncherPackage']);
  });

  it('does not link expo-updates', () => {
    expect(findProject('expo-updates')).toBeUndefined();
  });
});
