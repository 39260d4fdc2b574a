import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useTheme } from '../../theme/theme';
import type { AttemptSlot } from '../../types/attempts';

type Props = { slot: AttemptSlot; onConfirm(): void; onCancel(): void };

export function LeaveSheet({ slot, ...handlers }: Props): ReactElement {
  const { isPresenting } = useTheme();
  if (slot === 'challenge') {
    return (
      <ConfirmSheet
        title="Pause the challenge?"
        message="Your answers so far are kept. Finish before midnight for it to count."
        confirmLabel="Pause"
        cancelLabel="Keep going"
        isDestructive={false}
        {...handlers}
      />
    );
  }
  return (
    <ConfirmSheet
      title="Quit this quiz?"
      message={`It will be saved as left early${isPresenting ? '' : ' and won’t earn any XP'}.`}
      confirmLabel="Quit quiz"
      cancelLabel="Keep going"
      {...handlers}
    />
  );
}
