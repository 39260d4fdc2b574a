import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { getLevelProgress } from '../../helpers/progress/xp';
import { formatCount } from '../../helpers/text/formatCount';
import { useCurrentDate } from '../../providers/CurrentDateProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { selectStreak } from '../../store/selectors';

export function RewardChips(): ReactElement {
  const navigation = useAppNavigation();
  const today = useCurrentDate();
  const streak = useAppSelector(state => selectStreak(state, today));
  const totalXp = useAppSelector(state => state.progress.totalXp);
  const openProgress = (): void => navigation.navigate('Progress');
  return (
    <ChipRow>
      <Chip
        label={`${streak} day streak`}
        icon="fire"
        iconColour={streak > 0 ? 'streak' : 'textMuted'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Challenge' })}
      />
      <Chip
        label={`${formatCount(totalXp)} XP`}
        icon="star-four-points"
        iconColour="star"
        onPress={openProgress}
      />
      <Chip label={`Level ${getLevelProgress(totalXp).level}`} onPress={openProgress} />
    </ChipRow>
  );
}
