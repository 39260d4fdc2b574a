import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import {
  BOX_HEIGHT,
  BOX_WIDTH,
  GRAIN_SIZE,
  listGrainCentres,
} from '../../../helpers/coaches/rates/particleBox';
import { useTheme } from '../../../theme/theme';

export const SolidPieces = memo(function SolidPieces({
  surfaceAreaIndex,
}: {
  surfaceAreaIndex: number;
}): ReactElement {
  const { colours } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${BOX_WIDTH} ${BOX_HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      {listGrainCentres(surfaceAreaIndex).map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={GRAIN_SIZE / 2} fill={colours.onHeroMuted} />
      ))}
    </Svg>
  );
});
