import type { ReminderProblem } from '../../types/reminders';

type ProblemWording = { title: string; advice: string; actionLabel: string };

const PERMISSION_WORDING = {
  advice: 'Allow notifications for Limewater in system settings, then turn the reminder on again.',
  actionLabel: 'Open system settings',
};

const WORDING: Record<ReminderProblem, ProblemWording> = {
  denied: { title: 'Notifications are blocked', ...PERMISSION_WORDING },
  withdrawn: { title: 'Your reminder has been turned off', ...PERMISSION_WORDING },
  updateFailed: {
    title: 'We couldn’t update your reminder',
    advice: 'It may not arrive when you expect.',
    actionLabel: 'Try again',
  },
};

export function describeReminderProblem(problem: ReminderProblem): ProblemWording {
  return WORDING[problem];
}
