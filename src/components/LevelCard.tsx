import type { ReactElement } from 'react';
import { getLevelProgress } from '../helpers/progress/xp';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';
import { Text } from './Text';

export function LevelCard({ totalXp }: { totalXp: number }): ReactElement {
  const { level, xpToNextLevel, fraction } = getLevelProgress(totalXp);
  return (
    <Card>
      <Row justify="space-between" wraps>
        <Text preset="secondaryLabel">{`Level ${level}`}</Text>
        <Text
          preset="secondary"
          colour="textMuted"
        >{`${xpToNextLevel} XP to level ${level + 1}`}</Text>
      </Row>
      <ProgressBar fraction={fraction} label={`Progress to level ${level + 1}`} />
    </Card>
  );
}
