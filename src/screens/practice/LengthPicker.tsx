import type { ReactElement } from 'react';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Section } from '../../components/Section';
import { QUIZ_LENGTHS } from '../../helpers/quiz/drawQuiz';
import type { QuizLength } from '../../types/quizSetup';

const LENGTH_CHOICES = QUIZ_LENGTHS.map(length => ({
  value: length,
  label: `${length} questions`,
}));

type Props = { length: QuizLength; onChange(length: QuizLength): void };

export function LengthPicker({ length, onChange }: Props): ReactElement {
  return (
    <Section title="Length" isMinor>
      <ChoiceChips
        label="Length"
        layout="fill"
        choices={LENGTH_CHOICES}
        value={length}
        onChange={onChange}
      />
    </Section>
  );
}
