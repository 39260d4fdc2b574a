import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useLayout } from '../../../components/useLayout';

type Props = { needsConfirmation: boolean; onStartAgain(): void };

export function StartAgainButton({ needsConfirmation, onStartAgain }: Props): ReactElement {
  const { isNarrow } = useLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Start again"
        variant="secondary"
        icon={isNarrow ? 'restart' : undefined}
        isIconOnly={isNarrow}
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
