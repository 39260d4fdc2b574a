import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatLevel, RATE_FACTORS } from '../../../helpers/coaches/rates/rateFactors';
import {
  calculateFactorMultipliers,
  formatMultiplier,
} from '../../../helpers/coaches/rates/rateMultipliers';
import { clampValue } from '../../../helpers/figures/geometry';
import { formatForSpeech } from '../../../helpers/text/getSpokenText';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { RateFactor } from '../../../types/rates';

const THUMB_SIZE = 26;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { factor: RateFactor; levelIndex: number; onChange(levelIndex: number): void };

/**
 * The native slider is shorter than a touch target, so buttons step it too. Screen readers adjust
 * its wrapper, so that a swipe moves one level and reads the level's name.
 */
export function FactorSlider({ factor, levelIndex, onChange }: Props): ReactElement {
  const { colours } = useTheme();
  const { name, levels } = RATE_FACTORS[factor];
  const maxIndex = levels.length - 1;
  const levelText = formatLevel(factor, levelIndex);
  const { rate } = calculateFactorMultipliers(factor, levelIndex);

  function stepLevel(increment: number): void {
    onChange(clampValue(levelIndex + increment, 0, maxIndex));
  }

  return (
    <View style={styles.row}>
      <Row aria-hidden wraps justify="space-between" style={styles.labels}>
        <Text preset="label">{name}</Text>
        <Row>
          <Text preset="secondaryLabel">{levelText}</Text>
          <Badge label={`rate ${formatMultiplier(rate)}`} />
        </Row>
      </Row>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={`Decrease ${name.toLowerCase()}`}
          colour="primary"
          isDisabled={levelIndex === 0}
          onPress={() => stepLevel(-1)}
        />
        <View
          accessible
          style={styles.track}
          // `role="slider"` does not give the adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={name}
          aria-valuemin={0}
          aria-valuemax={maxIndex}
          aria-valuenow={levelIndex}
          aria-valuetext={formatForSpeech(levelText)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepLevel(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
        >
          <View aria-hidden>
            <Slider
              testID={`${factor}-slider`}
              value={levelIndex}
              maximumValue={maxIndex}
              step={1}
              tapToSeek
              thumbSize={THUMB_SIZE}
              thumbTintColor={colours.primary}
              minimumTrackTintColor={colours.primary}
              maximumTrackTintColor={colours.inputBorder}
              onValueChange={value => onChange(Math.round(value))}
              style={styles.slider}
            />
          </View>
        </View>
        <IconButton
          icon="plus"
          label={`Increase ${name.toLowerCase()}`}
          colour="primary"
          isDisabled={levelIndex === maxIndex}
          onPress={() => stepLevel(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -SPACING.xs },
  labels: { rowGap: 0, marginBottom: -SPACING.sm },
  controls: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
