import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useCountUp } from '../../components/useCountUp';
import { calculateScorePct } from '../../helpers/progress/mastery';
import { useTheme } from '../../theme/theme';

const SIZE = 168;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

type Props = { score: number; questionCount: number };

export function ScoreRing({ score, questionCount }: Props): ReactElement {
  const { colours, textScale } = useTheme();
  const size = SIZE * textScale;
  const scorePct = calculateScorePct(score, questionCount);
  const drawnPct = useCountUp(scorePct);
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${scorePct}%, ${score} of ${questionCount}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...CIRCLE} stroke={colours.border} />
          {drawnPct > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colours.primary}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * drawnPct) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text preset="display" allowFontScaling={false}>{`${scorePct}%`}</Text>
      <Text
        preset="secondary"
        colour="textMuted"
        maxFontSizeMultiplier={1.4}
      >{`${score} of ${questionCount}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
