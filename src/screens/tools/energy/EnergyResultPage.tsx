import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { BelowFold } from '../../../components/BelowFold';
import { Card } from '../../../components/Card';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { NumberedSteps } from '../../../components/NumberedSteps';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../components/useLayout';
import { useRevealedSteps } from '../../../components/useRevealedSteps';
import { describeEnergyResult } from '../../../helpers/coaches/energy/describeEnergyResult';
import { listEnergySteps } from '../../../helpers/coaches/energy/listEnergySteps';
import { useAppSelector } from '../../../providers/StoreProvider';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { CoachSetup } from '../../../types/coachSetup';
import type { EnergySolution } from '../../../types/energy';
import { CoachHeader } from '../CoachHeader';
import { CollapsibleButton } from '../CollapsibleButton';
import { NextStepButton } from '../NextStepButton';
import { PanedScreen } from '../PanedScreen';
import { SaveWorkingButton } from '../SaveWorkingButton';
import { useScrollToEnd } from '../useScrollToEnd';
import { BondTotals } from './BondTotals';
import { EnergyAnswer } from './EnergyAnswer';
import { EnergyProfile } from './EnergyProfile';

type Props = { solution: EnergySolution; setup: CoachSetup; onEdit(): void };

export function EnergyResultPage({ solution, setup, onEdit }: Props): ReactElement {
  const decimalPlaces = useAppSelector(state => state.settings.displayDp);
  const { isPresenting } = useTheme();
  const { isWide } = useLayout();
  const [hasCatalyst, setHasCatalyst] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const hasBonds = solution.route === 'bondEnergies';
  const result = describeEnergyResult(solution, decimalPlaces);
  const steps = listEnergySteps(solution, decimalPlaces);
  // The first step is always visible, and the last one gives the answer.
  const reveal = useRevealedSteps(steps.length - 1);
  useScrollToEnd(scrollRef, isPresenting && reveal.visibleCount);

  const working = (
    <Section title="Working">
      <Card style={{ gap: SPACING.md }}>
        <NumberedSteps steps={steps.slice(0, reveal.visibleCount + 1)} />
      </Card>
    </Section>
  );
  const answer = reveal.isComplete && (
    <EnergyAnswer energyChange={solution.energyChange} result={result} />
  );
  // `BelowFold` stays mounted, so the last step adds the profile before `useScrollToEnd` measures.
  const profile = (
    <BelowFold>
      {reveal.isComplete && (
        <EnergyProfile
          solution={solution}
          hasCatalyst={hasCatalyst}
          onCatalystChange={setHasCatalyst}
        />
      )}
    </BelowFold>
  );
  const footer = (
    <DoubleTapGuard key={reveal.isComplete ? 'result' : 'steps'}>
      <Row align="stretch">
        <CollapsibleButton
          label={hasBonds ? 'Edit bonds' : 'Edit values'}
          icon="pencil-outline"
          onPress={onEdit}
        />
        {reveal.isComplete ? (
          <SaveWorkingButton
            working={{ ...setup, result: { value: result.value, unit: 'kJ/mol' } }}
            defaultLabel={
              setup.equationText ??
              (setup.unknown === 'bondEnergy' ? result.title : 'Energy change')
            }
          />
        ) : (
          <NextStepButton reveal={reveal} />
        )}
      </Row>
    </DoubleTapGuard>
  );
  return (
    <PanedScreen
      scrollRef={scrollRef}
      header={<CoachHeader coach="energy" />}
      footer={footer}
      first={
        <>
          {setup.equationText && (
            <Text preset="equation" align="center">
              {setup.equationText}
            </Text>
          )}
          {hasBonds && <BondTotals solution={solution} hasTotals={reveal.isComplete} />}
          {isWide && profile}
        </>
      }
      second={
        <>
          {isPresenting ? working : answer}
          {!isWide && profile}
          {isPresenting ? answer : working}
        </>
      }
    />
  );
}
