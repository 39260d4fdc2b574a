import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Callout } from '../../../components/Callout';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { RevealedSteps } from '../../../components/useRevealedSteps';
import type {
  QuantityPhase,
  QuantitySolution,
  RouteDefinition,
} from '../../../types/quantityCoach';
import { StepSection } from '../StepSection';
import { OwnAnswerView } from './OwnAnswerView';
import { RoutePlan } from './RoutePlan';
import { SolutionView } from './SolutionView';
import type { OwnAnswer } from './useOwnAnswer';

type Props = {
  phase: QuantityPhase;
  route: RouteDefinition;
  solution: QuantitySolution | undefined;
  reveal: RevealedSteps;
  ownAnswer: OwnAnswer;
  onAnswerFocus(): void;
  onLayout(event: LayoutChangeEvent): void;
};

/** The third step: the method, then the learner's own answer or the full working. */
export function WorkingSection({
  phase,
  route,
  solution,
  reveal,
  ownAnswer,
  onAnswerFocus,
  onLayout,
}: Props): ReactElement {
  useAnnouncement(phase === 'solved' ? 'Correct' : undefined);
  const isWorkingShown = phase === 'revealed' || phase === 'solved';
  return (
    <StepSection
      stepNumber={3}
      title={route.plan ? 'Work it through' : 'Rearrange and substitute'}
      onLayout={onLayout}
    >
      {phase === 'solved' && (
        <Callout tone="success" title="Correct" message="Now compare your working with this." />
      )}
      {solution && phase === 'trying' && (
        <OwnAnswerView
          ownAnswer={ownAnswer}
          expectedUnit={solution.result.unit}
          onFocus={onAnswerFocus}
        />
      )}
      {solution && isWorkingShown ? (
        <SolutionView solution={solution} tip={route.tip} reveal={reveal} />
      ) : (
        <RoutePlan route={route} />
      )}
      {!solution && (
        <Text preset="secondary" colour="textMuted" align="center">
          Finish step 2 to see this with your numbers.
        </Text>
      )}
    </StepSection>
  );
}
