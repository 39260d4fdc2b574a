import type { ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import type { RevealedSteps } from '../../../components/useRevealedSteps';
import { describeResult } from '../../../helpers/coaches/quantity/describeResult';
import { formatResult } from '../../../helpers/numbers/formatResult';
import { useAppSelector } from '../../../providers/StoreProvider';
import type { QuantitySolution } from '../../../types/quantityCoach';
import { ResultCard } from '../ResultCard';
import { UnlikelyValueNotice } from '../UnlikelyValueNotice';
import { StepCard } from './StepCard';

type Props = { solution: QuantitySolution; tip: string; reveal: RevealedSteps };

export function SolutionView({ solution, tip, reveal }: Props): ReactElement {
  const decimalPlaces = useAppSelector(state => state.settings.displayDp);
  const { title, result, steps, conclusion, isUnlikely } = solution;
  // The first step is always visible, so the last tap reveals the result.
  const { visibleCount, isComplete } = reveal;
  return (
    <>
      {steps.slice(0, visibleCount + 1).map((step, index) => (
        <StepCard key={index} step={step} />
      ))}
      {isComplete && (
        <>
          <ResultCard
            title={title}
            value={formatResult(result.value, decimalPlaces)}
            unit={result.unit}
            note={
              conclusion ? `${describeResult(result)}\n**${conclusion}**` : describeResult(result)
            }
          />
          {isUnlikely && <UnlikelyValueNotice />}
          <Callout tone="tip" title="For next time" message={tip} />
        </>
      )}
    </>
  );
}
