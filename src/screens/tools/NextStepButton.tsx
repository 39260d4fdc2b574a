import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { RevealedSteps } from '../../components/useRevealedSteps';

/** The footer's primary action while presentation mode reveals a working. */
export function NextStepButton({ reveal }: { reveal: RevealedSteps }): ReactElement {
  return (
    <Button
      fills
      label={reveal.hiddenCount > 1 ? 'Show next step' : 'Show the answer'}
      icon="arrow-down"
      onPress={reveal.revealNextStep}
    />
  );
}
