import type { ReactElement } from 'react';
import { describeReminderProblem } from '../helpers/reminders/describeReminderProblem';
import type { ReminderProblem } from '../types/reminders';
import { Callout } from './Callout';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { useAnnouncement } from './useAnnouncement';

type Props = { problem: ReminderProblem; onResolve(): void; onDismiss(): void };

export function ReminderCallout({ problem, onResolve, onDismiss }: Props): ReactElement {
  const { title, advice, actionLabel } = describeReminderProblem(problem);
  useAnnouncement(`${title}. ${advice}`);
  return (
    <Callout tone="warning" icon="bell-off-outline" title={title} message={advice}>
      <ChipRow>
        <Chip grows label={actionLabel} onPress={onResolve} />
        <Chip grows label="Not now" onPress={onDismiss} />
      </ChipRow>
    </Callout>
  );
}
