import type { ReactElement } from 'react';
import type { Drawing } from '../../types/drawings';
import type { Figure } from '../../types/figures';
import { Text } from '../Text';
import { DiagramFigure } from './diagram/DiagramFigure';
import { FlowChartFigure } from './FlowChartFigure';
import { SceneFigureView } from './SceneFigureView';

type Props = {
  figure: Exclude<Figure, { kind: 'table' }>;
  getDrawing: (drawingId: string) => Drawing | undefined;
  width: number;
};

export function FigurePicture({ figure, getDrawing, width }: Props): ReactElement {
  if (figure.kind === 'flowChart') {
    return <FlowChartFigure figure={figure} />;
  }
  if (figure.kind !== 'diagram') {
    return <SceneFigureView figure={figure} width={width} />;
  }
  const drawing = getDrawing(figure.drawingId);
  return drawing ? (
    <DiagramFigure drawing={drawing} labels={figure.labels} width={width} />
  ) : (
    <Text preset="secondary">{figure.description}</Text>
  );
}
