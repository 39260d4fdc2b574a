import type { ReactElement } from 'react';
import { TopicRow } from '../../components/TopicRow';
import { describeMastery } from '../../helpers/progress/mastery';
import { useAppSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import type { Topic } from '../../types/course';

export function MasteryRow({ topic }: { topic: Topic }): ReactElement {
  const navigation = useAppNavigation();
  const mastery = useAppSelector(state => state.mastery.topics[topic.id]);
  return (
    <TopicRow
      topic={topic}
      mastery={mastery}
      subtitle={describeMastery(mastery)}
      onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
    />
  );
}
