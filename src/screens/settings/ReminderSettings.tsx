import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { OptionalIconTile } from '../../components/OptionalIconTile';
import { ReminderCallout } from '../../components/ReminderCallout';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useReminder } from '../../providers/ReminderProvider';
import { ReminderTimeRow } from './ReminderTimeRow';

export function ReminderSettings(): ReactElement {
  const { isOn, problem, switchReminder, resolveProblem, dismissProblem } = useReminder();
  return (
    <Section isMinor title="Reminder">
      <ListCard>
        <SwitchRow
          isInCard
          title="Daily reminder"
          subtitle="Only on days when the challenge isn’t done"
          leading={<OptionalIconTile icon="bell-outline" colour="orange" />}
          isOn={isOn}
          onChange={switchReminder}
        />
        {isOn && <ReminderTimeRow />}
      </ListCard>
      {problem && (
        <ReminderCallout problem={problem} onResolve={resolveProblem} onDismiss={dismissProblem} />
      )}
    </Section>
  );
}
