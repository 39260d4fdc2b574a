import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatLevel, RATE_FACTORS } from '../../../helpers/coaches/rates/rateFactors';
import {
  calculateFactorMultipliers,
  formatMultiplier,
} from '../../../helpers/coaches/rates/rateMultipliers';
import { clampValue } from '../../../helpers/figures/geometry';
import { getSpokenText } from '../../../helpers/text/getSpokenText';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { RateFactor } from '../../../types/rates';

const THUMB_SIZE = 26;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { factor: RateFactor; levelIndex: number; onChange(levelIndex: number): void };

/** Screen readers adjust the whole row, so that a swipe moves one level and reads its name. */
export function FactorSlider({ factor, levelIndex, onChange }: Props): ReactElement {
  const { colours } = useTheme();
  const { name, levels } = RATE_FACTORS[factor];
  const maxIndex = levels.length - 1;
  const levelText = formatLevel(factor, levelIndex);
  const { rate } = calculateFactorMultipliers(factor, levelIndex);
  return (
    <View
      accessible
      style={styles.row}
      // `role="slider"` does not give the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={maxIndex}
      aria-valuenow={levelIndex}
      aria-valuetext={getSpokenText(levelText) ?? levelText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(clampValue(levelIndex + (actionName === 'increment' ? 1 : -1), 0, maxIndex))
      }
    >
      <View aria-hidden>
        <Row wraps justify="space-between" style={styles.labels}>
          <Text preset="label">{name}</Text>
          <Row>
            <Text preset="secondaryLabel">{levelText}</Text>
            <Badge label={`rate ${formatMultiplier(rate)}`} />
          </Row>
        </Row>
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
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -SPACING.xs },
  labels: { rowGap: 0, marginBottom: -SPACING.sm },
  slider: { height: MIN_TOUCH_SIZE },
});
