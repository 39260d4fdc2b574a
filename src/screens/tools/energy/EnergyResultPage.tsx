import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { TwoPanes } from '../../../components/TwoPanes';
import { useLayout } from '../../../components/useLayout';
import { WorkingSteps } from '../../../components/WorkingSteps';
import { describeEnergyResult } from '../../../helpers/coaches/energy/describeEnergyResult';
import { listEnergySteps } from '../../../helpers/coaches/energy/listEnergySteps';
import { useAppSelector } from '../../../providers/StoreProvider';
import { useTheme } from '../../../theme/theme';
import type { CoachSetup } from '../../../types/coachSetup';
import type { EnergySolution } from '../../../types/energy';
import { CoachHeader } from '../CoachHeader';
import { SaveWorkingButton } from '../SaveWorkingButton';
import { BondTotals } from './BondTotals';
import { EnergyAnswer } from './EnergyAnswer';

type Props = { solution: EnergySolution; setup: CoachSetup; onEdit(): void };

export function EnergyResultPage({ solution, setup, onEdit }: Props): ReactElement {
  const decimalPlaces = useAppSelector(state => state.settings.displayDp);
  const { isPresenting } = useTheme();
  const { isWide, isNarrow } = useLayout();
  const [isWorkingRevealed, setIsWorkingRevealed] = useState(false);
  const isAnswerShown = isWorkingRevealed || !isPresenting;
  const isWorkingFirst = isWide || isPresenting;
  const hasBonds = solution.route === 'bondEnergies';
  const result = describeEnergyResult(solution, decimalPlaces);
  const steps = listEnergySteps(solution, decimalPlaces);

  const working = (
    <Section title="Working">
      <Card>
        <WorkingSteps
          working={{ introduction: [], steps, conclusion: [] }}
          onRevealed={() => setIsWorkingRevealed(true)}
        />
      </Card>
    </Section>
  );
  const footer = (
    <Row>
      <Button
        variant="secondary"
        label={hasBonds ? 'Edit bonds' : 'Edit values'}
        icon={isNarrow ? 'pencil-outline' : undefined}
        isIconOnly={isNarrow}
        onPress={onEdit}
      />
      <SaveWorkingButton
        working={{ ...setup, result: { value: result.value, unit: 'kJ/mol' } }}
        defaultLabel={
          setup.equationText ?? (setup.unknown === 'bondEnergy' ? result.title : 'Energy change')
        }
      />
    </Row>
  );
  return (
    <Screen hasTwoPanes header={<CoachHeader coach="energy" />} footer={footer}>
      {setup.equationText && (
        <Text preset="equation" align="center">
          {setup.equationText}
        </Text>
      )}
      <TwoPanes
        first={
          <>
            {hasBonds && <BondTotals solution={solution} hasTotals={isAnswerShown} />}
            {isWorkingFirst && working}
          </>
        }
        second={
          <>
            {isAnswerShown && <EnergyAnswer solution={solution} result={result} />}
            {!isWorkingFirst && working}
          </>
        }
      />
    </Screen>
  );
}
