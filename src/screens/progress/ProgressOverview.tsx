import { memo, type ReactElement } from 'react';
import { LevelCard } from '../../components/LevelCard';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { StatCard } from '../../components/StatCard';
import { getLevelProgress } from '../../helpers/progress/xp';
import { formatCount } from '../../helpers/text/formatCount';
import { useAppSelector } from '../../providers/StoreProvider';
import { useTheme } from '../../theme/theme';
import { MasteryCard } from './MasteryCard';

export const ProgressOverview = memo(function ProgressOverview(): ReactElement {
  const { isPresenting } = useTheme();
  const { totalXp, longestStreak } = useAppSelector(state => state.progress);
  return (
    <Stack gap="md">
      {!isPresenting && (
        <>
          <Row wraps align="stretch">
            <StatCard value={formatCount(totalXp)} label="Total XP" />
            <StatCard value={formatCount(getLevelProgress(totalXp).level)} label="Level" />
            <StatCard value={formatCount(longestStreak)} label="Longest streak" />
          </Row>
          <LevelCard totalXp={totalXp} />
        </>
      )}
      <MasteryCard />
    </Stack>
  );
});
