import type { Figure } from '../../types/figures';
import type { Scene } from '../../types/scene';
import { layOutBarChart } from './layOutBarChart';
import { layOutBuretteReadings } from './layOutBuretteReadings';
import { layOutChromatogram } from './layOutChromatogram';
import { layOutColourKey } from './layOutColourKey';
import { layOutDisplayedFormula } from './layOutDisplayedFormula';
import { layOutDotAndCross } from './layOutDotAndCross';
import { layOutElectronShells } from './layOutElectronShells';
import { layOutLineGraph } from './layOutLineGraph';
import { layOutLineSpectra } from './layOutLineSpectra';
import { layOutPhScale } from './layOutPhScale';
import { layOutPieChart } from './layOutPieChart';
import { layOutReactionProfile } from './layOutReactionProfile';

/** Tables and flow charts are native text, and diagrams have their own renderer. */
export type SceneFigure = Exclude<Figure, { kind: 'table' | 'flowChart' | 'diagram' }>;

export function layOutFigure(figure: SceneFigure, width: number): Scene {
  switch (figure.kind) {
    case 'lineGraph':
      return layOutLineGraph(figure, width);
    case 'barChart':
      return layOutBarChart(figure, width);
    case 'pieChart':
      return layOutPieChart(figure, width);
    case 'electronShells':
      return layOutElectronShells(figure, width);
    case 'dotAndCross':
      return layOutDotAndCross(figure, width);
    case 'displayedFormula':
      return layOutDisplayedFormula(figure, width);
    case 'reactionProfile':
      return layOutReactionProfile(figure, width);
    case 'chromatogram':
      return layOutChromatogram(figure, width);
    case 'phScale':
      return layOutPhScale(figure, width);
    case 'colourKey':
      return layOutColourKey(figure, width);
    case 'lineSpectra':
      return layOutLineSpectra(figure, width);
    case 'buretteReadings':
      return layOutBuretteReadings(figure, width);
  }
}
