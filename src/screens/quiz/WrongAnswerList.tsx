import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { RichText } from '../../components/RichText';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/useLayout';
import { getPlainText } from '../../helpers/notes/inlineMarkup';
import { useContent } from '../../providers/ContentProvider';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { MarkedAnswer } from '../../types/attempts';

type Props = { answers: MarkedAnswer[]; onReview(questionId: string): void };

export function WrongAnswerList({ answers, onReview }: Props): ReactElement | null {
  const { getQuestion } = useContent();
  const { colours } = useTheme();
  const { isNarrow, isTextOversized } = useLayout();
  const questions = answers
    .filter(answer => !answer.correct)
    .flatMap(answer => getQuestion(answer.questionId) ?? []);
  if (questions.length === 0) {
    return null;
  }
  return (
    <Section title={`${questions.length === 1 ? 'One' : questions.length} to look at again`}>
      <ListCard>
        {questions.map(({ id, stem }) => (
          <Pressable
            key={id}
            role="button"
            onPress={() => onReview(id)}
            style={({ pressed }) => [
              styles.row,
              isTextOversized && styles.stacked,
              pressed && { backgroundColor: colours.surfaceMuted },
            ]}
          >
            {!isNarrow && <Icon name="close-circle" colour="error" size={22} />}
            <Stack fills={!isTextOversized}>
              <RichText preset="secondary" numberOfLines={isNarrow ? 3 : 2}>
                {getPlainText(stem).replaceAll('\n', ' ')}
              </RichText>
            </Stack>
            <Text preset="secondaryLabel" colour="primary">
              Review
            </Text>
          </Pressable>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.xs },
});
