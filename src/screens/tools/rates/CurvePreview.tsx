import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { tracePolyline } from '../../../helpers/figures/paths';
import { useTheme } from '../../../theme/theme';
import type { FigureOfKind } from '../../../types/figures';
import type { Point } from '../../../types/scene';

const WIDTH = 92;
const HEIGHT = 76;
const AXIS_INSET = 2;
const AXES_PATH = `M${AXIS_INSET} 0V${HEIGHT - AXIS_INSET}H${WIDTH}`;

type Props = { graph: FigureOfKind<'lineGraph'> };

/** A thumbnail of `graph`. Screen readers skip it, because the full graph has the description. */
export const CurvePreview = memo(function CurvePreview({ graph }: Props): ReactElement {
  const { colours } = useTheme();
  const { series, xAxis, yAxis } = graph;
  const scalePoint = ([time, amount]: [number, number]): Point => ({
    x: AXIS_INSET + (time / xAxis.max) * (WIDTH - 2 * AXIS_INSET),
    y: (1 - amount / yAxis.max) * (HEIGHT - AXIS_INSET),
  });
  return (
    <Stack testID="curve-preview" aria-hidden isCentred>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={AXES_PATH} fill="none" stroke={colours.inputBorder} />
        {series.map(({ label, style, points }) => (
          <Path
            key={label}
            d={tracePolyline(points.map(scalePoint))}
            fill="none"
            strokeLinejoin="round"
            {...(style === 'guide'
              ? { stroke: colours.text, strokeDasharray: [3, 3] }
              : { stroke: colours.blue, strokeWidth: 2.5 })}
          />
        ))}
      </Svg>
      <Text preset="caption" colour="textMuted">
        Product vs time
      </Text>
    </Stack>
  );
});
