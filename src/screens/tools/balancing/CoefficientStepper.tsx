import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useChangeAnnouncement } from '../../../components/useChangeAnnouncement';
import { useLayout } from '../../../components/useLayout';
import { MAX_COEFFICIENT } from '../../../helpers/coaches/balancing/analyseEquation';
import { formatForSpeech } from '../../../helpers/text/getSpokenText';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

type Props = {
  speciesIndex: number;
  /** The plus sign or arrow before the species. */
  operator: string | undefined;
  formula: string;
  value: number;
  isHighlighted: boolean;
  onStep(speciesIndex: number, increment: number): void;
};

export const CoefficientStepper = memo(function CoefficientStepper({
  speciesIndex,
  operator,
  formula,
  value,
  isHighlighted,
  onStep,
}: Props): ReactElement {
  const { colours, isPresenting } = useTheme();
  const { isNarrow, isWide } = useLayout();
  const { fontScale } = useWindowDimensions();
  const spokenFormula = formatForSpeech(formula);
  const valueLabel = `${value} in front of ${spokenFormula}`;
  useChangeAnnouncement(valueLabel);
  const preset = isNarrow ? 'label' : 'equation';
  // Presentation mode already scales the presets.
  const formulaStyle = isWide && !isPresenting && styles.largeFormula;
  return (
    <View style={styles.term}>
      {operator && (
        <Text
          preset={preset}
          colour="textMuted"
          style={[formulaStyle, { paddingHorizontal: (isNarrow ? 3 : 5) * fontScale }]}
        >
          {operator}
        </Text>
      )}
      <View style={styles.species}>
        <View
          style={[
            styles.control,
            !isNarrow && styles.paddedControl,
            isWide && styles.wideControl,
            isHighlighted
              ? { backgroundColor: colours.selected, borderColor: colours.primary }
              : { backgroundColor: colours.surface, borderColor: colours.border },
          ]}
        >
          <IconButton
            icon="plus"
            label={`Increase ${spokenFormula}`}
            colour="textMuted"
            isDisabled={value === MAX_COEFFICIENT}
            onPress={() => onStep(speciesIndex, 1)}
          />
          <Text preset={isWide ? 'display' : 'subtitle'} colour="primary" aria-label={valueLabel}>
            {value}
          </Text>
          <IconButton
            icon="minus"
            label={`Decrease ${spokenFormula}`}
            colour="textMuted"
            isDisabled={value === 1}
            onPress={() => onStep(speciesIndex, -1)}
          />
        </View>
        <Text preset={preset} style={formulaStyle}>
          {formula}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  term: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  species: { flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  control: { alignItems: 'center', borderWidth: 1, borderRadius: RADII.control },
  paddedControl: { paddingHorizontal: 6 },
  wideControl: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  largeFormula: { fontSize: 28, lineHeight: 40 },
});
