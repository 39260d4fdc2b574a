import type { ReactElement } from 'react';
import { NumberField } from '../../components/NumberField';
import { NumberKeys } from '../../components/NumberKeys';
import { Stack } from '../../components/Stack';
import { UnitPicker } from '../../components/UnitPicker';
import { formatExactNumber } from '../../helpers/numbers/formatExactNumber';
import { getNumericDraft } from '../../helpers/quiz/readDraft';
import { listUnitChoices } from '../../helpers/units/listUnitChoices';
import type { AnswerDraft, MarkedAnswer, NumericDraft } from '../../types/attempts';
import type { NumericQuestion } from '../../types/questions';
import type { AnswerInputProps } from './answerInputProps';

/** Prefers the draft, which has the number as it was typed. A past attempt has only the answer. */
function getShownDraft(draft: AnswerDraft | null, answer: MarkedAnswer | undefined): NumericDraft {
  const given = answer?.given;
  if (draft === null && typeof given === 'object' && 'value' in given) {
    return { text: formatExactNumber(given.value), unit: given.unit };
  }
  return getNumericDraft(draft);
}

export function NumericInput({
  question,
  draft,
  answer,
  errorMessage,
  onDraftChange,
}: AnswerInputProps<NumericQuestion>): ReactElement {
  const { text, unit } = getShownDraft(draft, answer);
  const changeText = (newText: string): void => onDraftChange({ text: newText, unit });
  const markedTone = answer?.correct ? 'success' : 'error';
  return (
    <Stack gap="sm">
      <NumberField
        label="Your answer"
        value={text}
        readOnly={answer !== undefined}
        tone={answer && markedTone}
        message={errorMessage}
        onChangeText={changeText}
        trailing={
          question.unit && (
            <UnitPicker
              label="Unit"
              units={listUnitChoices(question.unit)}
              unit={unit}
              isDisabled={answer !== undefined}
              onUnitChange={newUnit => onDraftChange({ text, unit: newUnit })}
            />
          )
        }
      />
      {!answer && <NumberKeys text={text} onTextChange={changeText} />}
    </Stack>
  );
}
