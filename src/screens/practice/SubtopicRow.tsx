import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { toggleItem } from '../../helpers/collections/toggleItem';
import { formatCount } from '../../helpers/text/formatCount';
import type { Subtopic } from '../../types/course';

type Props = { subtopic: Subtopic; subtopicIds: string[]; onChange(subtopicIds: string[]): void };

export function SubtopicRow({ subtopic, subtopicIds, onChange }: Props): ReactElement {
  return (
    <ChoiceRow
      role="checkbox"
      title={subtopic.title}
      subtitle={formatCount(subtopic.sections.length, 'section')}
      isChecked={subtopicIds.includes(subtopic.id)}
      onPress={() => onChange(toggleItem(subtopicIds, subtopic.id))}
    />
  );
}
