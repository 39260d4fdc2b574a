import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { NumberedSteps } from '../../../components/NumberedSteps';
import { Text } from '../../../components/Text';
import { createRearrangementStep } from '../../../helpers/coaches/quantity/applyRelationship';
import { SPACING } from '../../../theme/metrics';
import type { RouteDefinition } from '../../../types/quantityCoach';
import { StepCard } from './StepCard';

/** The method without its numbers: the stages of a long route, or the equation of a short one. */
export function RoutePlan({ route }: { route: RouteDefinition }): ReactElement {
  if (!route.plan) {
    return <StepCard step={createRearrangementStep(route.relationship)} />;
  }
  return (
    <Card style={{ gap: SPACING.md }}>
      <Text role="heading" aria-level={3} preset="secondaryLabel" colour="primary">
        The plan
      </Text>
      <NumberedSteps steps={route.plan} />
    </Card>
  );
}
