import type { ReactElement } from 'react';
import type { Drawing } from '../../types/drawings';
import type { Figure } from '../../types/figures';
import { Text } from '../Text';
import { DiagramFigure } from './diagram/DiagramFigure';
import { FlowChartFigure } from './FlowChartFigure';
import { SceneFigureView } from './SceneFigureView';
import { TableFigure } from './TableFigure';

type Props = {
  figure: Figure;
  getDrawing: (drawingId: string) => Drawing | undefined;
  width: number;
};

export function FigureContent({ figure, getDrawing, width }: Props): ReactElement {
  if (figure.kind === 'table') {
    return <TableFigure figure={figure} width={width} />;
  }
  if (figure.kind === 'flowChart') {
    return <FlowChartFigure figure={figure} />;
  }
  if (figure.kind !== 'diagram') {
    return <SceneFigureView figure={figure} width={width} />;
  }
  const drawing = getDrawing(figure.drawingId);
  return drawing ? (
    <DiagramFigure
      description={figure.description}
      drawing={drawing}
      labels={figure.labels}
      width={width}
    />
  ) : (
    <Text preset="secondary">{figure.description}</Text>
  );
}
