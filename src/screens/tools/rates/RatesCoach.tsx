import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { FigureCard } from '../../../components/figures/FigureCard';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { TwoPanes } from '../../../components/TwoPanes';
import { useLayout } from '../../../components/useLayout';
import { createProductGraph } from '../../../helpers/coaches/rates/createProductGraph';
import type { RateChange } from '../../../helpers/coaches/rates/describeRateChange';
import {
  BASELINE_CONDITIONS,
  formatConditions,
  RATE_FACTOR_IDS,
} from '../../../helpers/coaches/rates/rateFactors';
import {
  calculateFactorMultipliers,
  calculateMultipliers,
  formatMultiplier,
  roundMultiplier,
} from '../../../helpers/coaches/rates/rateMultipliers';
import { createRatesSetup, readRatesSetup } from '../../../helpers/coaches/rates/ratesSetup';
import { useContent } from '../../../providers/ContentProvider';
import { SPACING } from '../../../theme/metrics';
import type { CoachSetup } from '../../../types/coachSetup';
import type { RateFactor } from '../../../types/rates';
import { CoachHeader } from '../CoachHeader';
import { SaveWorkingButton } from '../SaveWorkingButton';
import { FactorSlider } from './FactorSlider';
import { ParticleBox } from './ParticleBox';
import { RateBars } from './RateBars';
import { RateExplanation } from './RateExplanation';

const SLIDER_FACTORS: RateFactor[] = ['temperature', 'concentration', 'surfaceArea'];

export function RatesCoach({ setup }: { setup?: CoachSetup }): ReactElement {
  const { getDrawing } = useContent();
  const { isWide } = useLayout();
  const [conditions, setConditions] = useState(() =>
    setup ? readRatesSetup(setup) : BASELINE_CONDITIONS,
  );
  const [lastChange, setLastChange] = useState<RateChange>();
  const multipliers = calculateMultipliers(conditions);
  const catalystRate = calculateFactorMultipliers('catalyst', conditions.catalyst).rate;
  const isBaseline = RATE_FACTOR_IDS.every(
    factor => conditions[factor] === BASELINE_CONDITIONS[factor],
  );
  // The particles and the graph are the slow parts, so the labels and bars update before them.
  const drawnConditions = useDeferredValue(conditions);
  const graph = useMemo(
    () => createProductGraph(calculateMultipliers(drawnConditions).rate),
    [drawnConditions],
  );

  function setLevel(factor: RateFactor, levelIndex: number): void {
    if (levelIndex !== conditions[factor]) {
      setConditions({ ...conditions, [factor]: levelIndex });
      setLastChange({ factor, direction: levelIndex > conditions[factor] ? 'up' : 'down' });
    }
  }

  function resetConditions(): void {
    setConditions(BASELINE_CONDITIONS);
    setLastChange(undefined);
  }

  const resetButton = (
    <IconButton
      icon="restore"
      label="Reset to the baseline"
      isDisabled={isBaseline}
      onPress={resetConditions}
    />
  );
  const graphCard = <FigureCard figure={graph} getDrawing={getDrawing} />;
  const bars = <RateBars multipliers={multipliers} />;
  return (
    <Screen hasTwoPanes header={<CoachHeader coach="rates" action={resetButton} />}>
      <TwoPanes
        first={
          <>
            <ParticleBox conditions={drawnConditions} />
            {isWide ? graphCard : bars}
          </>
        }
        second={
          <>
            {isWide && bars}
            <Stack style={styles.controls}>
              {SLIDER_FACTORS.map(factor => (
                <FactorSlider
                  key={factor}
                  factor={factor}
                  levelIndex={conditions[factor]}
                  onChange={levelIndex => setLevel(factor, levelIndex)}
                />
              ))}
              <SwitchRow
                title="Catalyst"
                badge={<Badge label={`rate ${formatMultiplier(catalystRate)}`} />}
                isOn={conditions.catalyst === 1}
                onChange={isOn => setLevel('catalyst', Number(isOn))}
              />
            </Stack>
            <RateExplanation change={lastChange} />
            {!isWide && graphCard}
            <Row>
              <SaveWorkingButton
                working={{
                  ...createRatesSetup(conditions),
                  result: { value: roundMultiplier(multipliers.rate), unit: '× baseline rate' },
                }}
                defaultLabel={formatConditions(conditions)}
              />
            </Row>
          </>
        }
      />
    </Screen>
  );
}

// The switch's touch target already leaves space below it.
const styles = StyleSheet.create({ controls: { marginBottom: -SPACING.md } });
