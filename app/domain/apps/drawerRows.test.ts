import { createTestAppList } from '../../../test/fixtures/appList';
import { buildSectionRows } from './drawerRows';

describe('buildSectionRows', () => {
  it.each([
    ['en', ['Bank', 'books', 'Camera'], ['B', undefined, 'C']],
    ['en', ['2048', '地図', 'Zoo'], ['Z', '#', undefined]],
    ['en', ['Łódź', 'Lyft', 'Телефон'], ['L', undefined, 'Т']],
    ['de', ['Äpfel', 'Auto'], ['A', undefined]],
    ['sv', ['Äpfel', 'Auto'], ['A', 'Ä']],
  ])('in %s gives %j the section letters %j', (languageTag, labels, expected) => {
    const rows = buildSectionRows(createTestAppList(labels, { languageTag }), languageTag);

    expect(rows.map((row) => row.sectionLetter)).toEqual(expected);
  });
});
