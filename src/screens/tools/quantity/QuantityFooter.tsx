import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Row } from '../../../components/Row';
import { useLayout } from '../../../components/useLayout';
import type { RevealedSteps } from '../../../components/useRevealedSteps';
import { createSavedSetup } from '../../../helpers/coaches/quantity/createSavedSetup';
import type { QuantityForm, QuantityPhase, QuantitySolution } from '../../../types/quantityCoach';
import { NextStepButton } from '../NextStepButton';
import { SaveWorkingButton } from '../SaveWorkingButton';
import { StartAgainButton } from './StartAgainButton';
import type { OwnAnswer } from './useOwnAnswer';
import type { QuantityEditor } from './useQuantityEditor';

type Props = {
  phase: QuantityPhase;
  form: QuantityForm;
  /** Absent while the form blocks Calculate. */
  solution: QuantitySolution | undefined;
  reveal: RevealedSteps;
  editor: QuantityEditor;
  ownAnswer: OwnAnswer;
  onPhaseChange(phase: QuantityPhase): void;
  onStartAgain(): void;
};

export function QuantityFooter({
  phase,
  form,
  solution,
  reveal,
  editor,
  ownAnswer,
  onPhaseChange,
  onStartAgain,
}: Props): ReactElement {
  const { isTextOversized } = useLayout();

  function startOwnAnswer(): void {
    // Keeps what was typed, but drops a marking that was for other inputs.
    ownAnswer.changeDraft({});
    onPhaseChange('trying');
  }

  if (!solution || phase === 'editing') {
    return (
      <Row align="stretch">
        <Button
          fills={!isTextOversized}
          icon={isTextOversized ? 'pencil-outline' : undefined}
          isIconOnly={isTextOversized}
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
      <DoubleTapGuard key={phase}>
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
      </DoubleTapGuard>
    );
  }
  const { value, unit = '' } = solution.result;
  return (
    <DoubleTapGuard key={reveal.isComplete ? 'result' : 'steps'}>
      <Row align="stretch">
        <StartAgainButton
          needsConfirmation={form.reaction !== undefined}
          onStartAgain={onStartAgain}
        />
        {reveal.isComplete ? (
          <SaveWorkingButton
            working={{ ...createSavedSetup(editor.setup), result: { value, unit } }}
            defaultLabel={solution.title}
          />
        ) : (
          <NextStepButton reveal={reveal} />
        )}
      </Row>
    </DoubleTapGuard>
  );
}
