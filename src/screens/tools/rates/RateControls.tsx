import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  calculateFactorMultipliers,
  formatMultiplier,
} from '../../../helpers/coaches/rates/rateMultipliers';
import type { RateConditions, RateFactor } from '../../../types/rates';
import { FactorSlider } from './FactorSlider';

const SLIDER_FACTORS: RateFactor[] = ['temperature', 'concentration', 'surfaceArea'];

type Props = {
  conditions: RateConditions;
  onChange(factor: RateFactor, levelIndex: number): void;
};

export function RateControls({ conditions, onChange }: Props): ReactElement {
  const catalystRate = calculateFactorMultipliers('catalyst', conditions.catalyst).rate;
  return (
    <Stack>
      {SLIDER_FACTORS.map(factor => (
        <FactorSlider
          key={factor}
          factor={factor}
          levelIndex={conditions[factor]}
          onChange={levelIndex => onChange(factor, levelIndex)}
        />
      ))}
      <SwitchRow
        title="Catalyst"
        badge={<Badge label={`rate ${formatMultiplier(catalystRate)}`} />}
        isOn={conditions.catalyst === 1}
        onChange={isOn => onChange('catalyst', Number(isOn))}
      />
    </Stack>
  );
}
