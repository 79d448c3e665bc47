import type { ReactElement } from 'react';
import { GUIDE_TOPICS, type GuideSection } from '../../domain/guide/guideTopic';
import { useAppNavigation } from '../../navigation/routes';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { ICONS_BY_TOPIC_ID } from './topicIcons';

/** Renders the title and the card as siblings that take the parent's `gap`. */
export function GuideSectionCard({ section }: { section: GuideSection }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionTitle title={section.title} />
      <ListCard>
        {section.topicIds.map((topicId) => (
          <ListRow
            key={topicId}
            hasChevron
            icon={ICONS_BY_TOPIC_ID[topicId]}
            title={GUIDE_TOPICS[topicId].title}
            subtitle={GUIDE_TOPICS[topicId].summary}
            onPress={() => navigation.navigate('GuideTopic', { topicId })}
          />
        ))}
      </ListCard>
    </>
  );
}
