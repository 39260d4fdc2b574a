import { useMemo, type ReactElement } from 'react';
import { drawLabels } from '../../../helpers/drawings/drawLabels';
import { drawPart } from '../../../helpers/drawings/drawPart';
import { useTheme } from '../../../theme/theme';
import type { Drawing } from '../../../types/drawings';
import { FigureCanvas } from '../FigureCanvas';
import { createPalette } from './createPalette';
import { DiagramShape } from './DiagramShape';

const MAX_HEIGHT = 380;
const MAX_SCALE = 1.8;

type Props = {
  description: string;
  drawing: Drawing;
  /** Replaces the drawing's labels: only these label ids are shown, with this text. */
  labels?: Record<string, string>;
  width: number;
};

export function DiagramFigure({ description, drawing, labels, width }: Props): ReactElement {
  const theme = useTheme();
  const palette = createPalette(theme);
  const shapes = useMemo(
    () => [...drawing.parts.flatMap(drawPart), ...drawLabels(drawing.labels, labels)],
    [drawing, labels],
  );
  const [canvasWidth, canvasHeight] = drawing.size;

  return (
    <FigureCanvas
      description={description}
      canvasSize={{ width: canvasWidth, height: canvasHeight }}
      availableWidth={width}
      preferredScale={Math.min(MAX_SCALE, MAX_HEIGHT / canvasHeight) * theme.textScale}
    >
      {shapes.map((shape, index) => (
        <DiagramShape key={index} shape={shape} palette={palette} />
      ))}
    </FigureCanvas>
  );
}
