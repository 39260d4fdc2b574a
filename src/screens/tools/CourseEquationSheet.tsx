import { useState, type ReactElement } from 'react';
import { ChoiceChips, type Choice } from '../../components/ChoiceChips';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import {
  listCourseEquations,
  type EquationGrade,
} from '../../helpers/coaches/balancing/courseEquations';

const GRADE_CHOICES: Choice<EquationGrade>[] = [
  { value: 'starter', label: 'Starter' },
  { value: 'standard', label: 'Standard' },
  { value: 'challenge', label: 'Challenge' },
  { value: 'ionic', label: 'Ions (Higher)' },
];

type Props = {
  /** Shows and returns the equations with their coefficients. */
  isBalanced?: boolean;
  /** The caller closes the sheet. */
  onPick(text: string): void;
  onClose(): void;
};

export function CourseEquationSheet({ isBalanced = false, onPick, onClose }: Props): ReactElement {
  const [grade, setGrade] = useState<EquationGrade>('starter');
  return (
    <Sheet title="Course equations" onClose={onClose}>
      <ChoiceChips
        label="Level"
        layout="scroll"
        choices={GRADE_CHOICES}
        value={grade}
        onChange={setGrade}
      />
      <ListCard>
        {listCourseEquations(grade, isBalanced).map(({ name, text }) => (
          <ListRow key={name} title={text} subtitle={name} onPress={() => onPick(text)} />
        ))}
      </ListCard>
    </Sheet>
  );
}
