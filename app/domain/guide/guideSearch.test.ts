import { searchGuide } from './guideSearch';
import { GUIDE_TOPICS } from './guideTopic';

function listMatchingIds(query) {
  return searchGuide(query).flatMap((section) => section.topicIds);
}

describe('searchGuide', () => {
  it.each(['', '   '])('lists every topic once for the blank query "%s"', (query) => {
    expect(listMatchingIds(query).sort()).toEqual(Object.keys(GUIDE_TOPICS).sort());
  });

  it('matches a title', () => {
    expect(listMatchingIds('Screen time')).toContain('screenTime');
  });

  it('matches a typographic apostrophe with a straight one', () => {
    expect(listMatchingIds("won't")).toContain('permissions');
  });

  it.each([
    ['a list item', 'xiaomi'],
    ['a command', 'write_secure'],
    ['regardless of case and accents', 'XIÀOMÍ'],
    ['words from different blocks', 'xiaomi cable'],
  ])('matches %s', (_, query) => {
    expect(listMatchingIds(query)).toEqual(['grayscale']);
  });

  it.each(['zebra', 'xiaomi zebra', '.*'])('returns no section for "%s"', (query) => {
    expect(searchGuide(query)).toEqual([]);
  });
});
