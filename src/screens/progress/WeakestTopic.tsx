import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TopicTile } from '../../components/TopicTile';
import { useLayout } from '../../components/useLayout';
import { useAppNavigation } from '../../providers/useAppNavigation';
import type { Topic } from '../../types/course';

type Props = { topic: Topic; masteryPct: number };

export function WeakestTopic({ topic, masteryPct }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { isNarrow } = useLayout();
  const practiseChip = (
    <Chip
      isSelected
      label="Practise"
      onPress={() => navigation.navigate('QuizSetup', { topicId: topic.id })}
    />
  );
  return (
    <>
      <Row gap="md">
        <TopicTile topic={topic} masteryPct={masteryPct} size={44} />
        <Stack fills>
          <Text preset="secondaryLabel">{topic.title}</Text>
          <Text preset="secondary" colour="textMuted">{`Weakest · ${masteryPct}%`}</Text>
        </Stack>
        {!isNarrow && practiseChip}
      </Row>
      {isNarrow && practiseChip}
    </>
  );
}
