import { useMemo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { drawLabels } from '../../../helpers/drawings/drawLabels';
import { drawPart } from '../../../helpers/drawings/drawPart';
import { useTheme } from '../../../theme/theme';
import type { Drawing } from '../../../types/drawings';
import { createPalette } from './createPalette';
import { DiagramShape } from './DiagramShape';

const MAX_HEIGHT = 380;
const MAX_SCALE = 1.8;
const PRESENTATION_ENLARGEMENT = 1.3;

type DiagramFigureProps = {
  drawing: Drawing;
  /** Replaces the drawing's labels: only these label ids are shown, with this text. */
  labels?: Record<string, string>;
  width: number;
};

/** Fills `width` and centres the drawing in it. The enclosing card supplies the description. */
export function DiagramFigure({ drawing, labels, width }: DiagramFigureProps): ReactElement {
  const theme = useTheme();
  const palette = createPalette(theme);
  const shapes = useMemo(
    () => [...drawing.parts.flatMap(drawPart), ...drawLabels(drawing.labels, labels)],
    [drawing, labels],
  );
  const [canvasWidth, canvasHeight] = drawing.size;
  const enlargement = theme.isPresenting ? PRESENTATION_ENLARGEMENT : 1;
  const maxScale = Math.min(MAX_SCALE, MAX_HEIGHT / canvasHeight) * enlargement;
  const height = canvasHeight * Math.min(width / canvasWidth, maxScale);

  return (
    <Svg width={width} height={height} viewBox={`0 0 ${canvasWidth} ${canvasHeight}`}>
      {shapes.map((shape, index) => (
        <DiagramShape key={index} shape={shape} palette={palette} />
      ))}
    </Svg>
  );
}
