import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';

const OUTLINE = 'M37 16V50L8 104Q3 116 16 116H84Q97 116 92 104L63 50V16';
const EMPTY_SURFACE_Y = 104;
const FULL_SURFACE_Y = 46;
const LIQUID_BUBBLES = [
  [38, 96, 5.5],
  [57, 84, 3.5],
  [66, 101, 3],
  [49, 72, 2.2],
] as const;
const RISING_BUBBLES = [
  [47, 44, 3],
  [54, 29, 2.2],
  [57, 5, 3.2],
] as const;

function createCirclesPath(circles: readonly (readonly [number, number, number])[]): string {
  return circles
    .map(([x, y, r]) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`)
    .join('');
}

type Props = {
  /** How full the flask is, from 0 to 1. */
  fraction: number;
  height?: number;
};

/** The app's emblem. It is drawn for the `hero` colour. */
export const Flask = memo(function Flask({ fraction, height = 112 }: Props): ReactElement {
  const { colours } = useTheme();
  const clipId = useId();
  const surfaceY = EMPTY_SURFACE_Y + (FULL_SURFACE_Y - EMPTY_SURFACE_Y) * fraction;
  return (
    <View aria-hidden>
      <Svg width={(height * 100) / 120} height={height} viewBox="0 0 100 120">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={OUTLINE} />
          </ClipPath>
        </Defs>
        <Path d={OUTLINE} fill={colours.onHero} fillOpacity={0.09} />
        <G clipPath={`url(#${clipId})`}>
          <Path d={`M0 ${surfaceY}q25 -7 50 0t50 0V120H0Z`} fill={colours.accent} />
        </G>
        <Path d={createCirclesPath(LIQUID_BUBBLES)} fill={colours.onHero} fillOpacity={0.7} />
        <Path d={createCirclesPath(RISING_BUBBLES)} fill={colours.accent} />
        <Path
          d={`${OUTLINE}M31 16H69`}
          fill="none"
          stroke={colours.onHero}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
