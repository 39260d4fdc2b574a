import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { CollapsibleButton } from '../CollapsibleButton';

type Props = { needsConfirmation: boolean; onStartAgain(): void };

export function StartAgainButton({ needsConfirmation, onStartAgain }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <CollapsibleButton
        label="Start again"
        icon="restart"
        onPress={needsConfirmation ? () => setIsConfirming(true) : onStartAgain}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Start again?"
          message="This clears the equation and your values."
          confirmLabel="Clear them"
          onConfirm={onStartAgain}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
