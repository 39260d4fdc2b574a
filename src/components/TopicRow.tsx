import type { ReactElement } from 'react';
import { getMasteryPct } from '../helpers/progress/mastery';
import type { Topic } from '../types/course';
import type { TopicMastery } from '../types/learnerData';
import { ListRow } from './ListRow';
import { TopicTile } from './TopicTile';

type Props = { topic: Topic; mastery: TopicMastery | undefined; subtitle: string; onPress(): void };

export function TopicRow({ topic, mastery, subtitle, onPress }: Props): ReactElement {
  return (
    <ListRow
      title={topic.title}
      subtitle={subtitle}
      leading={<TopicTile topic={topic} masteryPct={getMasteryPct(mastery)} />}
      onPress={onPress}
    />
  );
}
