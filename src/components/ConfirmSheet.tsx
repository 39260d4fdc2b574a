import type { ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** False for an action that loses nothing. */
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text colour="textMuted">{message}</Text>
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </Stack>
    </Sheet>
  );
}
