import { memo, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { TopicTile } from '../../components/TopicTile';
import { useDetailSeparator } from '../../components/useDetailSeparator';
import { describeAttempt } from '../../helpers/progress/describeAttempt';
import { calculateScorePct } from '../../helpers/progress/mastery';
import { getAttemptTitle } from '../../helpers/quiz/getAttemptTitle';
import { useContent } from '../../providers/ContentProvider';
import { useCurrentDate } from '../../providers/CurrentDateProvider';
import { useAppDispatch } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { deleteAttempt } from '../../store/historySlice';
import { useTheme } from '../../theme/theme';
import type { FinishedAttempt } from '../../types/attempts';
import { DeleteButton } from './DeleteButton';

const MIXED_TOPIC_ICONS = {
  challenge: 'lightning-bolt',
  review: 'history',
  retry: 'replay',
} satisfies Record<string, IconName>;

type Props = { attempt: FinishedAttempt };

export const AttemptRow = memo(function AttemptRow({ attempt }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { getTopic } = useContent();
  const { isPresenting } = useTheme();
  const today = useCurrentDate();
  const separator = useDetailSeparator();
  const { id, source, score, questionIds } = attempt;
  const title = getAttemptTitle(source, getTopic);
  const options = { today, showsXp: !isPresenting };
  const summary = describeAttempt(attempt, options);
  return (
    <ListRow
      title={title}
      subtitle={describeAttempt(attempt, { ...options, separator })}
      leading={
        'topicId' in source ? (
          <TopicTile
            topic={getTopic(source.topicId)}
            masteryPct={calculateScorePct(score, questionIds.length)}
            size={44}
          />
        ) : (
          <IconTile icon={MIXED_TOPIC_ICONS[source.kind]} />
        )
      }
      trailing={
        <DeleteButton
          entryName={`${title}, ${summary}`}
          title="Delete this entry?"
          message={`${title} (${summary}) will be removed for good. Your ${isPresenting ? 'mastery stays' : 'XP, streak and mastery stay'} the same.`}
          onDelete={() => dispatch(deleteAttempt(id))}
        />
      }
      onPress={() => navigation.navigate('AnswerReview', { attemptId: id })}
    />
  );
});
