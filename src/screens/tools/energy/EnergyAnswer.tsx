import { useMemo, useState, type ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { FigureCard } from '../../../components/figures/FigureCard';
import type { IconName } from '../../../components/Icon';
import { SwitchRow } from '../../../components/SwitchRow';
import { classifyEnergyChange } from '../../../helpers/coaches/energy/bondCalculations';
import { createProfileFigure } from '../../../helpers/coaches/energy/createProfileFigure';
import type { EnergyResult } from '../../../helpers/coaches/energy/describeEnergyResult';
import { useContent } from '../../../providers/ContentProvider';
import type { EnergyClassification, EnergySolution } from '../../../types/energy';
import { ResultCard } from '../ResultCard';
import { UnlikelyValueNotice } from '../UnlikelyValueNotice';

const ICONS: Record<EnergyClassification, IconName> = {
  exothermic: 'fire',
  endothermic: 'snowflake',
  noChange: 'equal',
};

type Props = { solution: EnergySolution; result: EnergyResult };

export function EnergyAnswer({ solution, result }: Props): ReactElement {
  const { getDrawing } = useContent();
  const [hasCatalyst, setHasCatalyst] = useState(false);
  const figure = useMemo(() => createProfileFigure(solution, hasCatalyst), [solution, hasCatalyst]);
  return (
    <>
      <ResultCard
        title={result.title}
        icon={ICONS[classifyEnergyChange(solution.energyChange)]}
        value={result.valueText}
        unit="kJ/mol"
        note={`${result.reason}\n${result.roundingNote}`}
      />
      {result.isUnlikely && <UnlikelyValueNotice />}
      <FigureCard figure={figure} getDrawing={getDrawing} />
      <SwitchRow title="Show a catalyst" isOn={hasCatalyst} onChange={setHasCatalyst} />
      {hasCatalyst && (
        <Callout
          tone="tip"
          title="The dashed curve"
          message="A catalyst provides a different pathway with a lower activation energy. The reactants and products stay at the same levels, so ΔH does not change."
        />
      )}
    </>
  );
}
