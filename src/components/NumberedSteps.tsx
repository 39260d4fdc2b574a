import type { ReactElement } from 'react';
import { Marker } from './Marker';
import { RichText } from './RichText';
import { Row } from './Row';
import { Stack } from './Stack';

type Props = { steps: readonly string[]; onTermPress?: (termId: string) => void };

/** One row per step. The parent sets the gap between them. */
export function NumberedSteps({ steps, onTermPress }: Props): ReactElement[] {
  return steps.map((step, index) => (
    <Row key={index} gap="md" align="flex-start">
      <Marker text={String(index + 1)} />
      <Stack fills>
        <RichText onTermPress={onTermPress}>{step}</RichText>
      </Stack>
    </Row>
  ));
}
