import { createTestAppList } from '../../../test/fixtures/appList';
import { searchApps } from './appSearch';

const LABELS = ['Cámara', 'F-Droid', 'YouTube', 'Łódź', 'Телефон', 'McDonald’s', 'İşCep'];

function searchLabels(labels: string[], query: string) {
  return searchApps(createTestAppList(labels), query).map((app) => app.label);
}

describe('searchApps', () => {
  it.each([
    ['camara', 'Cámara'],
    ['CÁM', 'Cámara'],
    ['fdroid', 'F-Droid'],
    ['f droid', 'F-Droid'],
    ['yt', 'YouTube'],
    ['lodz', 'Łódź'],
    ['тел', 'Телефон'],
    ["mcdonald's", 'McDonald’s'],
    ['iscep', 'İşCep'],
  ])('matches %s to %s', (query, expectedLabel) => {
    expect(searchLabels(LABELS, query)).toEqual([expectedLabel]);
  });

  it.each(['', '  ', '('])('returns every app for the blank query "%s"', (query) => {
    expect(searchLabels(['Mail', 'Maps'], query)).toEqual(['Mail', 'Maps']);
  });

  it('ranks prefixes, then word starts and initials, then substrings', () => {
    const labels = ['Amazon', 'Google Maps', 'My Account', 'Maps', 'Mail'];

    expect(searchLabels(labels, 'ma')).toEqual([
      'Mail',
      'Maps',
      'Google Maps',
      'My Account',
      'Amazon',
    ]);
  });

  it('does not match scattered letters', () => {
    expect(searchLabels(['Calendar'], 'cdr')).toEqual([]);
  });
});
