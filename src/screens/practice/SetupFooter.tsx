import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { formatCount } from '../../helpers/text/formatCount';

type Props = {
  label: string;
  length: number;
  availableCount: number;
  /** Shown when `availableCount` is 0. */
  emptyMessage: string;
  onPress(): void;
};

/** The main button of a setup screen, with a message when the selection has too few questions. */
export function SetupFooter({
  label,
  length,
  availableCount,
  emptyMessage,
  onPress,
}: Props): ReactElement {
  const isEmpty = availableCount === 0;
  const shortfallMessage = `This selection has only ${formatCount(availableCount, 'question')}, so the quiz will be shorter than ${length}.`;
  return (
    <>
      {availableCount < length && (
        <FieldMessage tone="warning" message={isEmpty ? emptyMessage : shortfallMessage} />
      )}
      <Button label={label} isDisabled={isEmpty} onPress={onPress} />
    </>
  );
}
