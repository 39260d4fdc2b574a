import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Row } from './Row';

type Props = {
  /** Completes the arrows' labels, as in "Next note". */
  itemName: string;
  /** A missing handler disables its arrow. */
  onPrevious?: () => void;
  onNext?: () => void;
  /** The main action, a `Button` with `fills`. */
  children: ReactNode;
};

export function PagerFooter({ itemName, onPrevious, onNext, children }: Props): ReactElement {
  return (
    <Row align="stretch">
      <Button
        label={`Previous ${itemName}`}
        icon="chevron-left"
        isIconOnly
        variant="secondary"
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      {children}
      <Button
        label={`Next ${itemName}`}
        icon="chevron-right"
        isIconOnly
        variant="secondary"
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </Row>
  );
}
