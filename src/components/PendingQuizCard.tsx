import type { ReactElement } from 'react';
import { formatCount } from '../helpers/text/formatCount';
import { IconTile } from './IconTile';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

type Props = {
  hasUnfinishedQuiz: boolean;
  reviewCount: number;
  onResume(): void;
  onReview(): void;
};

/** Offers the quiz that was interrupted, or else today's review, or nothing. */
export function PendingQuizCard({
  hasUnfinishedQuiz,
  reviewCount,
  onResume,
  onReview,
}: Props): ReactElement | null {
  if (!hasUnfinishedQuiz && reviewCount === 0) {
    return null;
  }
  return (
    <ListCard>
      {hasUnfinishedQuiz ? (
        <ListRow
          title="Finish your quiz"
          subtitle="Carry on where you stopped"
          leading={<IconTile icon="play" />}
          onPress={onResume}
        />
      ) : (
        <ListRow
          title={`${formatCount(reviewCount, 'question')} to review`}
          subtitle="Due today, before you forget"
          leading={<IconTile icon="history" />}
          onPress={onReview}
        />
      )}
    </ListCard>
  );
}
