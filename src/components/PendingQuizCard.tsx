import type { ReactElement, ReactNode } from 'react';
import { formatCount } from '../helpers/text/formatCount';
import { IconTile } from './IconTile';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { useLayout } from './useLayout';

type Props = {
  hasUnfinishedQuiz: boolean;
  reviewCount: number;
  /** A further row of the same card. */
  children?: ReactNode;
  onResume(): void;
  onReview(): void;
};

/** Offers the quiz that was interrupted, or else today's review, or nothing. */
export function PendingQuizCard({
  hasUnfinishedQuiz,
  reviewCount,
  children,
  onResume,
  onReview,
}: Props): ReactElement | null {
  const { isNarrow } = useLayout();
  if (!hasUnfinishedQuiz && reviewCount === 0 && !children) {
    return null;
  }
  return (
    <ListCard>
      {hasUnfinishedQuiz ? (
        <ListRow
          title="Finish your quiz"
          subtitle="Your answers are kept"
          leading={<IconTile icon="play" />}
          onPress={onResume}
        />
      ) : (
        reviewCount > 0 && (
          <ListRow
            title={`${formatCount(reviewCount, 'question')} to review`}
            subtitle={isNarrow ? 'Due today' : 'Due today, before you forget'}
            leading={<IconTile icon="history" />}
            onPress={onReview}
          />
        )
      )}
      {children}
    </ListCard>
  );
}
