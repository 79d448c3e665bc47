import { createTestAppList } from '../../../test/fixtures/appList';
import { createTestApp } from '../../../test/fixtures/apps';

const MAPS = createTestApp('Maps');
const SECOND_ACTIVITY = { ...MAPS, activityName: 'com.example.maps.DarkIcon' };
const RENAMED_APPS = [{ ...MAPS, label: 'Atlas' }];

function listNames(...parameters: Parameters<typeof createTestAppList>) {
  return createTestAppList(...parameters).map((app) => app.displayName);
}

describe('buildAppList', () => {
  it.each([
    ['de', ['Äpfel', 'bank', 'Zoo']],
    ['sv', ['bank', 'Zoo', 'Äpfel']],
  ])('sorts by the collation of %s', (languageTag, expected) => {
    expect(listNames(['Zoo', 'Äpfel', 'bank'], { languageTag })).toEqual(expected);
  });

  it('sorts a renamed app by its new name', () => {
    expect(listNames(['Bank', 'Maps'], { renamedApps: RENAMED_APPS })).toEqual(['Atlas', 'Bank']);
  });

  it('keeps a rename after the activity name changes', () => {
    const installedApps = [SECOND_ACTIVITY];

    expect(listNames([], { installedApps, renamedApps: RENAMED_APPS })).toEqual(['Atlas']);
  });

  it('renames only one of two activities of a package', () => {
    const installedApps = [{ ...SECOND_ACTIVITY, label: 'Navigation' }, MAPS];

    expect(listNames([], { installedApps, renamedApps: RENAMED_APPS })).toEqual([
      'Atlas',
      'Navigation',
    ]);
  });

  it('does not apply a rename to another profile', () => {
    const installedApps = [{ ...MAPS, userSerial: 10 }];

    expect(listNames([], { installedApps, renamedApps: RENAMED_APPS })).toEqual(['Maps']);
  });
});
