import { useMemo, type ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PendingQuizCard } from '../../components/PendingQuizCard';
import { useLayout } from '../../components/useLayout';
import { listChecklistItems } from '../../helpers/checklist/checklistItems';
import { findNextStep } from '../../helpers/checklist/findNextStep';
import { joinDetails } from '../../helpers/text/joinDetails';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector, useDeferredSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { usePendingQuiz } from '../../providers/usePendingQuiz';
import { selectCourseLevel } from '../../store/selectors';
import { TOPIC_COLOURS } from '../../theme/colours';
import type { ChecklistItem } from '../../types/checklist';

function describeReason({ status, results }: ChecklistItem): string {
  if (status === 'notStarted') {
    return 'New to you';
  }
  return results.at(-1) ? 'Nearly secure' : 'Needs work';
}

/** Today's review, and the one section of the taught topics that is most worth practising. */
export function NextSteps(): ReactElement {
  const navigation = useAppNavigation();
  const { isNarrow } = useLayout();
  const { topics } = useContent();
  const level = useAppSelector(selectCourseLevel);
  const taughtTopicIds = useAppSelector(state => state.settings.taughtTopicIds);
  const recentResults = useDeferredSelector(state => state.mastery.recentResults);
  const nextStep = useMemo(
    () =>
      findNextStep(
        topics
          .filter(topic => taughtTopicIds.includes(topic.id))
          .flatMap(topic => listChecklistItems(topic, level, recentResults)),
      ),
    [topics, taughtTopicIds, level, recentResults],
  );
  return (
    <PendingQuizCard {...usePendingQuiz()}>
      {nextStep && (
        <ListRow
          title={nextStep.section.title}
          subtitle={joinDetails(['Suggested', describeReason(nextStep)], isNarrow)}
          leading={<IconTile icon="target" colour={TOPIC_COLOURS[nextStep.topicId]} />}
          onPress={() =>
            navigation.navigate('QuizSetup', {
              topicId: nextStep.topicId,
              specRef: nextStep.section.specRef,
            })
          }
        />
      )}
    </PendingQuizCard>
  );
}
