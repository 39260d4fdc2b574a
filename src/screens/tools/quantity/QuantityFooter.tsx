import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { createSavedSetup } from '../../../helpers/coaches/quantity/createSavedSetup';
import type { QuantityForm, QuantityPhase, QuantitySolution } from '../../../types/quantityCoach';
import { SaveWorkingButton } from '../SaveWorkingButton';
import { StartAgainButton } from './StartAgainButton';
import type { OwnAnswer } from './useOwnAnswer';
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

export function QuantityFooter({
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
