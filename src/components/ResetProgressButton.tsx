import { useState, type ReactElement } from 'react';
import { useTheme } from '../theme/theme';
import { ConfirmSheet } from './ConfirmSheet';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { OptionalIconTile } from './OptionalIconTile';

/** Calls `onReset` only after the learner confirms. */
export function ResetProgressButton({ onReset }: { onReset(): void }): ReactElement {
  const { isPresenting } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    onReset();
  }

  return (
    <>
      <ListCard>
        <ListRow
          title="Reset all progress"
          subtitle="Start afresh"
          leading={<OptionalIconTile icon="restart" colour="error" />}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          title="Reset all progress?"
          message={`This deletes your ${isPresenting ? '' : 'XP, streak, '}mastery, history, bookmarks, saved workings and written answers. It also resets your settings and turns the reminder off. You can’t undo it.`}
          confirmLabel="Reset everything"
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
