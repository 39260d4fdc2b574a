import type { ReactElement } from 'react';
import type { IconName } from '../../../components/Icon';
import { classifyEnergyChange } from '../../../helpers/coaches/energy/bondCalculations';
import type { EnergyResult } from '../../../helpers/coaches/energy/describeEnergyResult';
import type { EnergyClassification } from '../../../types/energy';
import { ResultCard } from '../ResultCard';
import { UnlikelyValueNotice } from '../UnlikelyValueNotice';

const ICONS: Record<EnergyClassification, IconName> = {
  exothermic: 'fire',
  endothermic: 'snowflake',
  noChange: 'equal',
};

type Props = { energyChange: number; result: EnergyResult };

export function EnergyAnswer({ energyChange, result }: Props): ReactElement {
  return (
    <>
      <ResultCard
        title={result.title}
        icon={ICONS[classifyEnergyChange(energyChange)]}
        value={result.valueText}
        unit="kJ/mol"
        note={`${result.reason}\n${result.roundingNote}`}
      />
      {result.isUnlikely && <UnlikelyValueNotice />}
    </>
  );
}
