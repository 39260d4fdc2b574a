import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useLayout } from '../../components/useLayout';
import { getLevelProgress } from '../../helpers/progress/xp';
import { formatCount } from '../../helpers/text/formatCount';
import { useCurrentDate } from '../../providers/CurrentDateProvider';
import { useDeferredSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { selectStreak } from '../../store/selectors';
import { useHasRoomForIcons } from './useHasRoomForIcons';

export function RewardChips(): ReactElement {
  const navigation = useAppNavigation();
  const { isNarrow, isWide } = useLayout();
  const hasRoomForIcons = useHasRoomForIcons();
  const today = useCurrentDate();
  const streak = useDeferredSelector(state => selectStreak(state, today));
  const totalXp = useDeferredSelector(state => state.progress.totalXp);
  const openProgress = (): void => navigation.navigate('Progress');
  return (
    <ChipRow>
      <Chip
        grows={!isWide}
        label={`${streak} day streak`}
        icon={isNarrow ? undefined : 'fire'}
        iconColour={streak > 0 ? 'streak' : 'textMuted'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Challenge' })}
      />
      <Chip
        grows={!isWide}
        label={`${formatCount(totalXp)} XP`}
        icon={hasRoomForIcons ? 'star-four-points' : undefined}
        iconColour="star"
        onPress={openProgress}
      />
      <Chip
        grows={!isWide}
        label={`Level ${getLevelProgress(totalXp).level}`}
        onPress={openProgress}
      />
    </ChipRow>
  );
}
