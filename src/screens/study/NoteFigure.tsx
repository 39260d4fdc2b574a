import type { ReactElement } from 'react';
import { FigureCard } from '../../components/figures/FigureCard';
import { useContent } from '../../providers/ContentProvider';

export function NoteFigure({ figureId }: { figureId: string }): ReactElement | null {
  const { getFigure, getDrawing } = useContent();
  const figure = getFigure(figureId);
  return figure ? <FigureCard figure={figure} getDrawing={getDrawing} /> : null;
}
