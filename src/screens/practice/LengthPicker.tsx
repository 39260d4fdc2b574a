import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { QUIZ_LENGTHS } from '../../helpers/quiz/drawQuiz';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { QuizLength } from '../../types/quizSetup';

type Props = { length: QuizLength; onChange(length: QuizLength): void };

export function LengthPicker({ length, onChange }: Props): ReactElement {
  const { colours } = useTheme();

  function renderOption(option: QuizLength): ReactElement {
    const isChecked = option === length;
    const defaultColour = isChecked ? colours.primary : colours.surface;
    const pressedColour = isChecked ? colours.primaryEdge : colours.surfaceMuted;
    return (
      <Pressable
        key={option}
        role="radio"
        aria-label={`${option} questions`}
        aria-checked={isChecked}
        onPress={() => onChange(option)}
        style={({ pressed }) => [
          styles.option,
          {
            backgroundColor: pressed ? pressedColour : defaultColour,
            borderColor: isChecked ? colours.primary : colours.border,
          },
        ]}
      >
        <Text preset="subtitle" colour={isChecked ? 'onPrimary' : 'text'}>
          {option}
        </Text>
        <Text
          preset="caption"
          colour={isChecked ? 'onPrimary' : 'textMuted'}
          maxFontSizeMultiplier={1.4}
        >
          questions
        </Text>
      </Pressable>
    );
  }

  return (
    <Section title="Length" isMinor>
      <Row role="radiogroup" aria-label="Length">
        {QUIZ_LENGTHS.map(renderOption)}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
