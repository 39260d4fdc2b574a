import type { ReactElement } from 'react';
import { describeMastery, getMasteryPct } from '../helpers/progress/mastery';
import { joinDetails } from '../helpers/text/joinDetails';
import type { Topic } from '../types/course';
import type { TopicMastery } from '../types/learnerData';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TopicTile } from './TopicTile';
import { useLayout } from './useLayout';

type Props = { topic: Topic; mastery: TopicMastery | undefined };

export function TopicHeading({ topic, mastery }: Props): ReactElement {
  const { isNarrow, isTextOversized } = useLayout();
  const bestScorePct = mastery?.bestScorePct ?? null;
  return (
    <Row gap="lg">
      {!isTextOversized && (
        <TopicTile topic={topic} masteryPct={getMasteryPct(mastery)} size={isNarrow ? 64 : 80} />
      )}
      <Stack fills gap="xs">
        <Text role="heading" preset="subtitle">
          {topic.title}
        </Text>
        <Text preset="secondary" colour="textMuted">
          {joinDetails(
            [
              describeMastery(mastery),
              bestScorePct !== null && `Best\u00A0score\u00A0${bestScorePct}%`,
            ],
            isNarrow,
          )}
        </Text>
      </Stack>
    </Row>
  );
}
