import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { ListCard } from '../../../components/ListCard';

function ChecklistItem({ title }: { title: string }): ReactElement {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <ChoiceRow
      role="checkbox"
      title={title}
      isChecked={isChecked}
      onPress={() => setIsChecked(!isChecked)}
    />
  );
}

/** One checkbox for each line. Ticks are not stored, so the list is blank for the next answer. */
export function ChecklistBlock({ text }: { text: string }): ReactElement {
  return (
    <ListCard>
      {text.split('\n').map(line => (
        <ChecklistItem key={line} title={line} />
      ))}
    </ListCard>
  );
}
