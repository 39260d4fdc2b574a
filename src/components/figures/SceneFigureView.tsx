import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { getFigureViewport } from '../../helpers/figures/getFigureViewport';
import { layOutFigure, type SceneFigure } from '../../helpers/figures/layOutFigure';
import { useTheme } from '../../theme/theme';
import { FigureCanvas } from './FigureCanvas';
import { SceneLabel } from './SceneLabel';
import { SceneShape } from './SceneShape';

/** Keeps strokes on the scene's edge from being clipped. It extends into the card's padding. */
const BLEED = 3;

type Props = { figure: SceneFigure; width: number };

export function SceneFigureView({ figure, width }: Props): ReactElement {
  const { colours, textScale } = useTheme();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { layoutWidth, zoom } = getFigureViewport({ width, windowHeight, fontScale, textScale });
  const scene = useMemo(() => layOutFigure(figure, layoutWidth), [figure, layoutWidth]);

  return (
    <FigureCanvas
      description={figure.description}
      canvasSize={scene}
      bleed={BLEED}
      availableWidth={width}
      preferredScale={zoom}
    >
      {scene.shapes
        .filter(shape => shape.path !== '')
        .map((shape, index) => (
          <SceneShape key={index} shape={shape} colours={colours} />
        ))}
      {scene.labels.map((label, index) => (
        <SceneLabel key={index} label={label} colours={colours} />
      ))}
    </FigureCanvas>
  );
}
