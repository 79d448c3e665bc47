import { useNavigationState, useRoute } from '@react-navigation/native';
import { GUIDE_TOPICS, type GuideTopicId } from '../../domain/guide/guideTopic';
import { useAppNavigation } from '../../navigation/routes';

interface TopicAction {
  label: string;
  onPress(): void;
}

interface TopicActions {
  openFeature: TopicAction;
  /** Absent when Back already leads to the list. */
  openList: TopicAction | undefined;
}

export function useTopicActions(topicId: GuideTopicId): TopicActions {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const isOpenedFromList = useNavigationState(({ routes }) => {
    const routeIndex = routes.findIndex((route) => route.key === key);
    return routes[routeIndex - 1]?.name === 'Guide';
  });
  const { label, routeName } = GUIDE_TOPICS[topicId].featureLink;

  return {
    // `pop` returns to the feature if it is already in the stack, instead of opening it twice.
    openFeature: { label, onPress: () => navigation.navigate(routeName, undefined, { pop: true }) },
    openList: isOpenedFromList
      ? undefined
      : { label: 'All topics', onPress: () => navigation.navigate('Guide') },
  };
}
