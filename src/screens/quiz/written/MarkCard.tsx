import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { describeNextStep, getLevelOfMark, MAX_MARK } from '../../../helpers/written/markLevels';
import type { WrittenQuestion } from '../../../types/questions';

type Props = { question: WrittenQuestion; mark: number };

export function MarkCard({ question: { style }, mark }: Props): ReactElement {
  const level = getLevelOfMark(style, mark);
  const score = `${mark} out of ${MAX_MARK}`;
  useAnnouncement(score);
  return (
    <Card colour="hero">
      <Text preset="secondaryLabel" colour="accent">
        {level.rank === 0 ? 'Your mark' : `Your mark · Level ${level.rank}`}
      </Text>
      <Text preset="title" colour="onHero">
        {score}
      </Text>
      <Text colour="onHeroMuted">{describeNextStep(style, level)}</Text>
    </Card>
  );
}
