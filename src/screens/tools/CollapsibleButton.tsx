import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { useLayout } from '../../components/useLayout';

type Props = { label: string; icon: IconName; onPress(): void };

/** A footer's secondary action. It shows `icon` instead of `label` in a narrow layout. */
export function CollapsibleButton({ label, icon, onPress }: Props): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <Button
      label={label}
      variant="secondary"
      icon={isNarrow ? icon : undefined}
      isIconOnly={isNarrow}
      onPress={onPress}
    />
  );
}
