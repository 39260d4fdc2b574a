import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { RichText } from '../../../components/RichText';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { WorkingStep } from '../../../types/quantityCoach';
import { WorkingLineView } from './WorkingLineView';

export function StepCard({ step }: { step: WorkingStep }): ReactElement {
  return (
    <Card>
      <Stack>
        <Text role="heading" aria-level={3} preset="secondaryLabel" colour="primary">
          {step.title}
        </Text>
        {step.explanation && (
          <RichText preset="secondary" colour="textMuted">
            {step.explanation}
          </RichText>
        )}
      </Stack>
      {step.lines.map((line, index) => (
        <WorkingLineView key={index} line={line} />
      ))}
    </Card>
  );
}
