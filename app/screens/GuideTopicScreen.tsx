import type { ReactElement } from 'react';
import { Footer } from '../components/common/Footer';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { GuideArticle } from '../components/guide/GuideArticle';
import { useTopicActions } from '../hooks/guide/useTopicActions';
import type { ScreenProps } from '../navigation/routes';

export function GuideTopicScreen({ route }: ScreenProps<'GuideTopic'>): ReactElement {
  const { topicId } = route.params;
  const { openFeature, openList } = useTopicActions(topicId);
  return (
    <Screen
      header={<Header title="Guide" />}
      footer={<Footer isForm primary={openFeature} secondary={openList} />}
    >
      <ScreenScrollView showsVerticalScrollIndicator>
        <GuideArticle topicId={topicId} />
      </ScreenScrollView>
    </Screen>
  );
}
