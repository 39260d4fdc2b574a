import type { ReactElement } from 'react';
import { PendingQuizCard } from '../../components/PendingQuizCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopicRow } from '../../components/TopicRow';
import { TopicsByPaper } from '../../components/TopicsByPaper';
import { useContent } from '../../providers/ContentProvider';
import { useDeferredSelector } from '../../providers/StoreProvider';
import { useTopicOpener } from '../../providers/useTopicOpener';
import { usePendingQuiz } from '../../providers/usePendingQuiz';
import { PracticeShortcuts } from './PracticeShortcuts';

function PendingQuiz(): ReactElement {
  return <PendingQuizCard {...usePendingQuiz()} />;
}

export function PracticeScreen(): ReactElement {
  const openQuizSetup = useTopicOpener('QuizSetup');
  const { topics } = useContent();
  const masteryByTopic = useDeferredSelector(state => state.mastery.topics);
  return (
    <Screen isTab hasTwoPanes>
      <Text role="heading" preset="title">
        Practice
      </Text>
      <PendingQuiz />
      <PracticeShortcuts />
      <TopicsByPaper
        topics={topics}
        renderTopic={topic => {
          const bestScorePct = masteryByTopic[topic.id]?.bestScorePct ?? null;
          return (
            <TopicRow
              key={topic.id}
              topic={topic}
              mastery={masteryByTopic[topic.id]}
              subtitle={bestScorePct === null ? 'No best score yet' : `Best score ${bestScorePct}%`}
              onPress={openQuizSetup}
            />
          );
        }}
      />
    </Screen>
  );
}
