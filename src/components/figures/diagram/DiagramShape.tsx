import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import { FONTS } from '../../../theme/typography';
import type { DrawingColour, Shape } from '../../../types/drawings';

const DASH_PATTERN = [2.5, 3.5];

type Props = { shape: Shape; palette: Record<DrawingColour, string> };

export function DiagramShape({ shape, palette }: Props): ReactElement {
  if (shape.kind === 'text') {
    return (
      <Text
        x={shape.x}
        y={shape.y}
        textAnchor={shape.anchor}
        fontFamily={FONTS[shape.font]}
        fontSize={shape.fontSize}
        fill={palette[shape.colour]}
      >
        {shape.text}
      </Text>
    );
  }
  return (
    <Path
      d={shape.d}
      transform={shape.transform}
      fill={shape.fill ? palette[shape.fill] : 'none'}
      fillOpacity={shape.fillOpacity}
      stroke={shape.stroke ? palette[shape.stroke] : 'none'}
      strokeWidth={shape.strokeWidth}
      strokeDasharray={shape.isDashed ? DASH_PATTERN : undefined}
      strokeLinecap={shape.hasFlatEnds ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}
