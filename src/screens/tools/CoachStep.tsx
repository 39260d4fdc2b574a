import type { ReactElement, ReactNode } from 'react';
import { Marker } from '../../components/Marker';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

type Props = { number: number; title: string; children: ReactNode };

/** A numbered part of a coach's form. */
export function CoachStep({ number, title, children }: Props): ReactElement {
  return (
    <Stack gap="md">
      <Row>
        <Marker text={String(number)} colour="onPrimary" surface="primary" />
        <Stack fills>
          <Text role="heading" aria-level={2} preset="label">
            {title}
          </Text>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}
