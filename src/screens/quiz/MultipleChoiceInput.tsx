import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollIntoView } from '../../components/ScrollIntoView';
import { Stack } from '../../components/Stack';
import { shuffleChoices } from '../../helpers/quiz/shuffleChoices';
import type { MultipleChoiceQuestion } from '../../types/questions';
import type { AnswerInputProps } from './answerInputProps';
import { ChoiceTile, type ChoiceState } from './ChoiceTile';

const OPTION_LETTERS = 'ABCD';

export function MultipleChoiceInput({
  question,
  shuffleSeed,
  draft,
  answer,
  isAbovePanel,
  onDraftChange,
}: AnswerInputProps<MultipleChoiceQuestion>): ReactElement {
  const options = useMemo(() => shuffleChoices(question, shuffleSeed), [question, shuffleSeed]);
  const chosenOption = answer ? answer.given : draft;

  function getChoiceState(option: string): ChoiceState {
    if (answer && option === question.correct) {
      return 'correct';
    }
    if (option !== chosenOption) {
      return 'idle';
    }
    return answer ? 'wrong' : 'selected';
  }

  return (
    <Stack gap="sm" role="radiogroup" aria-label="Options">
      {options.map((option, index) => (
        <ChoiceTile
          key={option}
          role="radio"
          aria-checked={option === chosenOption}
          disabled={answer !== undefined}
          text={option}
          marker={OPTION_LETTERS.charAt(index)}
          state={getChoiceState(option)}
          trailing={
            isAbovePanel &&
            option === chosenOption && <ScrollIntoView style={StyleSheet.absoluteFill} />
          }
          onPress={() => onDraftChange(option)}
        />
      ))}
    </Stack>
  );
}
