import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';
import { getFigureViewport } from '../../helpers/figures/getFigureViewport';
import { layOutFigure, type SceneFigure } from '../../helpers/figures/layOutFigure';
import { useTheme } from '../../theme/theme';
import { SceneLabel } from './SceneLabel';
import { SceneShape } from './SceneShape';

/** Keeps strokes on the scene's edge from being clipped. It extends into the card's padding. */
const BLEED = 3;

type Props = { figure: SceneFigure; width: number };

export function SceneFigureView({ figure, width }: Props): ReactElement {
  const { colours, isPresenting } = useTheme();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { layoutWidth, zoom } = getFigureViewport({ width, windowHeight, fontScale, isPresenting });
  const scene = useMemo(() => layOutFigure(figure, layoutWidth), [figure, layoutWidth]);
  const scale = Math.min(zoom, width / scene.width);
  const viewWidth = scene.width + BLEED * 2;
  const viewHeight = scene.height + BLEED * 2;

  return (
    <Svg
      width={viewWidth * scale}
      height={viewHeight * scale}
      viewBox={`${-BLEED} ${-BLEED} ${viewWidth} ${viewHeight}`}
      style={{ margin: -BLEED * scale }}
    >
      {scene.shapes
        .filter(shape => shape.path !== '')
        .map((shape, index) => (
          <SceneShape key={index} shape={shape} colours={colours} />
        ))}
      {scene.labels.map((label, index) => (
        <SceneLabel key={index} label={label} colours={colours} />
      ))}
    </Svg>
  );
}
