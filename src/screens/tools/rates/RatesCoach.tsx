import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { BelowFold } from '../../../components/BelowFold';
import { FigureCard } from '../../../components/figures/FigureCard';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { useLayout } from '../../../components/useLayout';
import { createProductGraph } from '../../../helpers/coaches/rates/createProductGraph';
import type { RateChange } from '../../../helpers/coaches/rates/describeRateChange';
import {
  BASELINE_CONDITIONS,
  formatConditions,
  RATE_FACTOR_IDS,
} from '../../../helpers/coaches/rates/rateFactors';
import {
  calculateMultipliers,
  roundMultiplier,
} from '../../../helpers/coaches/rates/rateMultipliers';
import { createRatesSetup, readRatesSetup } from '../../../helpers/coaches/rates/ratesSetup';
import { useContent } from '../../../providers/ContentProvider';
import type { CoachSetup } from '../../../types/coachSetup';
import type { RateFactor } from '../../../types/rates';
import { CoachHeader } from '../CoachHeader';
import { PanedScreen } from '../PanedScreen';
import { SaveWorkingButton } from '../SaveWorkingButton';
import { ParticleBox } from './ParticleBox';
import { RateBars } from './RateBars';
import { RateControls } from './RateControls';
import { RateExplanation } from './RateExplanation';

/** In a shorter window, pinned controls would cover the explanation. */
const MIN_PINNED_CONTROLS_HEIGHT = 820;

export function RatesCoach({ setup }: { setup?: CoachSetup }): ReactElement {
  const { getDrawing } = useContent();
  const { isWide, isNarrow } = useLayout();
  const { height, fontScale } = useWindowDimensions();
  const hasCurvePreview = !isWide && !isNarrow;
  const hasPinnedControls = hasCurvePreview && height / fontScale >= MIN_PINNED_CONTROLS_HEIGHT;
  const [conditions, setConditions] = useState(() =>
    setup ? readRatesSetup(setup) : BASELINE_CONDITIONS,
  );
  const [lastChange, setLastChange] = useState<RateChange>();
  const multipliers = calculateMultipliers(conditions);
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
  const controls = <RateControls conditions={conditions} onChange={setLevel} />;
  const bars = (
    <RateBars multipliers={multipliers} previewGraph={hasCurvePreview ? graph : undefined} />
  );
  return (
    <PanedScreen
      header={<CoachHeader coach="rates" action={resetButton} />}
      footer={hasPinnedControls && controls}
      first={
        <>
          <ParticleBox conditions={drawnConditions} />
          {!hasPinnedControls && controls}
          <BelowFold>
            {hasPinnedControls && bars}
            <RateExplanation change={lastChange} />
          </BelowFold>
        </>
      }
      second={
        <BelowFold>
          {!hasPinnedControls && bars}
          <FigureCard figure={graph} getDrawing={getDrawing} />
          <Row>
            <SaveWorkingButton
              working={{
                ...createRatesSetup(conditions),
                result: { value: roundMultiplier(multipliers.rate), unit: '× baseline rate' },
              }}
              defaultLabel={formatConditions(conditions)}
            />
          </Row>
        </BelowFold>
      }
    />
  );
}
