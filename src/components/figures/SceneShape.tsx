import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Colours } from '../../theme/colours';
import { INDICATOR_COLOURS, SUBSTANCE_COLOURS } from '../../theme/substanceColours';
import type { Paint, Shape } from '../../types/scene';

function resolvePaint(paint: Paint | undefined, colours: Colours): string | undefined {
  if (typeof paint !== 'object') {
    return paint === undefined ? 'none' : colours[paint];
  }
  return 'pH' in paint ? INDICATOR_COLOURS[paint.pH] : SUBSTANCE_COLOURS[paint.substance];
}

export function SceneShape({ shape, colours }: { shape: Shape; colours: Colours }): ReactElement {
  return (
    <Path
      d={shape.path}
      fill={resolvePaint(shape.fill, colours)}
      stroke={resolvePaint(shape.stroke, colours)}
      strokeWidth={shape.strokeWidth ?? 1}
      strokeDasharray={shape.dash}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={shape.opacity}
      transform={shape.offset && `translate(${shape.offset.x} ${shape.offset.y})`}
    />
  );
}
