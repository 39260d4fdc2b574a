import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';

type Props = {
  /** Names the entry for screen readers. */
  entryName: string;
  /** The title and message of the confirmation sheet. */
  title: string;
  message: string;
  onDelete(): void;
};

/** Calls `onDelete` only after the learner confirms. */
export function DeleteButton({ entryName, title, message, onDelete }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${entryName}`}
        colour="textMuted"
        size={22}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
