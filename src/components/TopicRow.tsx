import { memo, type ReactElement } from 'react';
import { getMasteryPct } from '../helpers/progress/mastery';
import type { Topic, TopicId } from '../types/course';
import type { TopicMastery } from '../types/learnerData';
import { ListRow } from './ListRow';
import { TopicTile } from './TopicTile';
import { useLayout } from './useLayout';

type Props = {
  topic: Topic;
  mastery: TopicMastery | undefined;
  subtitle: string;
  /** Keep it stable, so that a finished quiz re-renders only its own topic's row. */
  onPress(topicId: TopicId): void;
};

export const TopicRow = memo(function TopicRow({
  topic,
  mastery,
  subtitle,
  onPress,
}: Props): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <ListRow
      title={topic.title}
      subtitle={subtitle}
      leading={
        <TopicTile topic={topic} masteryPct={getMasteryPct(mastery)} size={isNarrow ? 40 : 50} />
      }
      onPress={() => onPress(topic.id)}
    />
  );
});
