import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { NumberKeys } from '../../../components/NumberKeys';
import { Row } from '../../../components/Row';
import { createSavedSetup } from '../../../helpers/coaches/quantity/createSavedSetup';
import { FIELDS } from '../../../helpers/coaches/quantity/fields';
import { listFieldStates } from '../../../helpers/coaches/quantity/readQuantityForm';
import type { QuantityForm, QuantityPhase, QuantitySolution } from '../../../types/quantityCoach';
import { SaveWorkingButton } from '../SaveWorkingButton';
import { StartAgainButton } from './StartAgainButton';
import { OWN_ANSWER_FIELD, type OwnAnswer } from './useOwnAnswer';
import type { QuantityEditor } from './useQuantityEditor';

type Props = {
  phase: QuantityPhase;
  form: QuantityForm;
  /** Absent while the form blocks Calculate. */
  solution: QuantitySolution | undefined;
  editor: QuantityEditor;
  ownAnswer: OwnAnswer;
  onPhaseChange(phase: QuantityPhase): void;
  onStartAgain(): void;
};

function ActiveFieldKeys({ phase, form, editor, ownAnswer }: Props): ReactElement | null {
  if (phase === 'trying' && editor.activeFieldName === OWN_ANSWER_FIELD) {
    return (
      <NumberKeys
        text={ownAnswer.draft.text}
        onTextChange={text => ownAnswer.changeDraft({ text })}
      />
    );
  }
  const state = listFieldStates(form).find(({ field }) => field.name === editor.activeFieldName);
  return state && state.field !== FIELDS.relativeFormulaMass ? (
    <NumberKeys text={state.text} onTextChange={text => editor.changeField(state, { text })} />
  ) : null;
}

function PhaseButtons({
  phase,
  form,
  solution,
  editor,
  ownAnswer,
  onPhaseChange,
  onStartAgain,
}: Props): ReactElement {
  function startOwnAnswer(): void {
    // Keeps what was typed, but drops a marking that was for other inputs.
    ownAnswer.changeDraft({});
    onPhaseChange('trying');
  }

  if (!solution || phase === 'editing') {
    return (
      <Row align="stretch">
        <Button
          fills
          label="Try it first"
          variant="secondary"
          isDisabled={!solution}
          onPress={startOwnAnswer}
        />
        <Button
          fills
          label="Calculate"
          isDisabled={!solution}
          onPress={() => onPhaseChange('revealed')}
        />
      </Row>
    );
  }
  if (phase === 'trying') {
    return (
      <Row align="stretch">
        <Button
          fills
          label="Show me"
          variant="secondary"
          onPress={() => onPhaseChange('revealed')}
        />
        <Button
          fills
          label="Check"
          isDisabled={ownAnswer.draft.text.trim() === ''}
          onPress={() =>
            onPhaseChange(ownAnswer.checkAnswer(solution.answerKey) ? 'solved' : 'trying')
          }
        />
      </Row>
    );
  }
  const { value, unit = '' } = solution.result;
  return (
    <Row align="stretch">
      <StartAgainButton
        needsConfirmation={form.reaction !== undefined}
        onStartAgain={onStartAgain}
      />
      <SaveWorkingButton
        working={{ ...createSavedSetup(editor.setup), result: { value, unit } }}
        defaultLabel={solution.title}
      />
    </Row>
  );
}

/** Pinned above the keyboard, so the number keys are always in reach. */
export function QuantityFooter(props: Props): ReactElement {
  return (
    <>
      <ActiveFieldKeys {...props} />
      <PhaseButtons {...props} />
    </>
  );
}
