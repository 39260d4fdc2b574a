import { memo, type ReactElement } from 'react';
import { Stack } from '../../components/Stack';
import { useTheme } from '../../theme/theme';
import { MasteryCard } from './MasteryCard';
import { RewardsCard } from './RewardsCard';

export const ProgressOverview = memo(function ProgressOverview(): ReactElement {
  const { isPresenting } = useTheme();
  return (
    <Stack gap="md">
      {!isPresenting && <RewardsCard />}
      <MasteryCard />
    </Stack>
  );
});
