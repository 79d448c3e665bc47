import { PROJECT_ROOT, readText } from './support/files';

// Tarn relies on these undocumented details. A failure after an upgrade names the code to revisit.

function readLibrarySource(packageName, relativePath) {
  const sourceDirectory = 'android/src/main/java/expo/modules';
  return readText(PROJECT_ROOT, 'node_modules', packageName, sourceDirectory, relativePath);
}

describe('androidFiles', () => {
  it('can recognize a canceled picker by the code ERR_PICKER_CANCELLED', () => {
    const source = readLibrarySource('expo-file-system', 'filesystem/FileSystemModule.kt');

    expect(source).toContain('Cancelled -> throw PickerCancelledException()');
  });
});

describe('SingleActivityListener', () => {
  it('can make Expo register its activity result launchers by destroying the host', () => {
    const source = readLibrarySource('expo-modules-core', 'kotlin/AppContext.kt');

    expect(source).toMatch(/if \(hostWasDestroyed\) \{[^}]*registerActivityContracts\(\)/);
  });
});
