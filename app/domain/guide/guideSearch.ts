import { matchSorter, rankings } from 'match-sorter';
import type { GuideTopic } from './guideContent';
import { GUIDE_SECTIONS, GUIDE_TOPICS, type GuideSection } from './guideTopic';

function containsWord({ title, summary, blocks }: GuideTopic, word: string): boolean {
  const bodyTexts = blocks.flatMap((block) => ('items' in block ? block.items : block.text));
  const texts = [title, summary, ...bodyTexts];
  return matchSorter(texts, word, { threshold: rankings.CONTAINS }).length > 0;
}

/** Keeps the topics that contain every word of `query`, ignoring case and accents. */
export function searchGuide(query: string): GuideSection[] {
  // A keyboard types a straight apostrophe, and the topics use a typographic one.
  const words = query.replaceAll("'", '’').match(/\S+/g) ?? [];
  return GUIDE_SECTIONS.map(({ title, topicIds }) => ({
    title,
    topicIds: topicIds.filter((id) => words.every((word) => containsWord(GUIDE_TOPICS[id], word))),
  })).filter(({ topicIds }) => topicIds.length > 0);
}
