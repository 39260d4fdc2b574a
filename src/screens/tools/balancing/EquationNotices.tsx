import { memo, type ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { WorkingSteps } from '../../../components/WorkingSteps';
import { describeBalancingError } from '../../../helpers/chemistry/describeBalancingError';
import {
  describeUnpairedElement,
  listUnpairedElements,
} from '../../../helpers/chemistry/diatomicElements';
import { MAX_COEFFICIENT } from '../../../helpers/coaches/balancing/analyseEquation';
import type { BalancingState } from '../../../helpers/coaches/balancing/balancingState';
import { describeWorking } from '../../../helpers/coaches/balancing/describeWorking';

/** What the learner needs to know about the equation before changing any coefficient. */
export const EquationNotices = memo(function EquationNotices({
  equation,
  analysis,
  isClamped,
}: Pick<BalancingState, 'equation' | 'analysis' | 'isClamped'>): ReactElement {
  const reminder = listUnpairedElements(equation).map(describeUnpairedElement).join(' ');
  return (
    <>
      {reminder !== '' && <Callout tone="warning" title="Check your formulae" message={reminder} />}
      {isClamped && (
        <Callout
          tone="warning"
          title={`Numbers go from 1 to ${MAX_COEFFICIENT}`}
          message={`Any larger number that you typed is now ${MAX_COEFFICIENT}.`}
        />
      )}
      {analysis.kind === 'unsolvable' && (
        <Callout
          tone="error"
          title="This won’t balance"
          message={describeBalancingError(analysis.error)}
        />
      )}
      {analysis.kind === 'overLimit' && (
        <>
          <Callout
            tone="neutral"
            title={`This needs more than ${MAX_COEFFICIENT}`}
            message="One of its numbers is higher than you can set, so here is the working."
          />
          <Card>
            <WorkingSteps working={describeWorking(equation, analysis.solution)} />
          </Card>
        </>
      )}
    </>
  );
});
