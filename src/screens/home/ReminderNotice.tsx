import type { ReactElement } from 'react';
import { ReminderCallout } from '../../components/ReminderCallout';
import { useReminder } from '../../providers/ReminderProvider';

/** Reports a reminder that stopped working while the learner was not looking at Settings. */
export function ReminderNotice(): ReactElement | null {
  const { isOn, problem, resolveProblem, dismissProblem } = useReminder();
  return problem === 'withdrawn' || (problem === 'updateFailed' && isOn) ? (
    <ReminderCallout problem={problem} onResolve={resolveProblem} onDismiss={dismissProblem} />
  ) : null;
}
