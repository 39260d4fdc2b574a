import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';

/** A `false` in `buttons` is skipped. */
type Props = { isStacked: boolean; buttons: (ComponentProps<typeof Button> | false)[] };

/** Buttons in a column, or side by side at one size. */
export function ButtonGroup({ isStacked, buttons }: Props): ReactElement {
  const elements = buttons.map(
    button => button && <Button key={button.label} {...button} fills={!isStacked} />,
  );
  return isStacked ? <Stack gap="sm">{elements}</Stack> : <Row align="stretch">{elements}</Row>;
}
