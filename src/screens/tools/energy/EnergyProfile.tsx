import { useMemo, type ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { FigureCard } from '../../../components/figures/FigureCard';
import { SwitchRow } from '../../../components/SwitchRow';
import { createProfileFigure } from '../../../helpers/coaches/energy/createProfileFigure';
import { useContent } from '../../../providers/ContentProvider';
import type { EnergySolution } from '../../../types/energy';

type Props = {
  solution: EnergySolution;
  hasCatalyst: boolean;
  onCatalystChange(hasCatalyst: boolean): void;
};

export function EnergyProfile({ solution, hasCatalyst, onCatalystChange }: Props): ReactElement {
  const { getDrawing } = useContent();
  const figure = useMemo(() => createProfileFigure(solution, hasCatalyst), [solution, hasCatalyst]);
  return (
    <>
      <FigureCard figure={figure} getDrawing={getDrawing} />
      <SwitchRow title="Show a catalyst" isOn={hasCatalyst} onChange={onCatalystChange} />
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
