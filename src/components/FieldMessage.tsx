import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string; tone?: 'error' | 'warning' };

/** Says what is wrong with a field, beside it and to screen readers. */
export function FieldMessage({ message, tone = 'error' }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" colour={tone} size={19} />
      <Stack fills>
        <Text preset="secondary" colour={tone}>
          {message}
        </Text>
      </Stack>
    </Row>
  );
}
