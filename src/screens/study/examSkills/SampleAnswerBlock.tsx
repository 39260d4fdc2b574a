import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Icon } from '../../../components/Icon';
import { RichText } from '../../../components/RichText';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useRevealedSteps } from '../../../components/useRevealedSteps';
import { parseSampleAnswer } from '../../../helpers/notes/examSkillBlocks';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

/** Presentation mode holds back the comments and the level, so that a class can mark it first. */
export function SampleAnswerBlock({ text }: { text: string }): ReactElement {
  const { colours } = useTheme();
  const { level, mark, passages } = parseSampleAnswer(text);
  const { visibleCount, isComplete, revealNextStep } = useRevealedSteps(passages.length);
  return (
    <Card style={styles.card}>
      <Row justify="space-between" wraps>
        <Text role="heading" aria-level={2} preset="heading">
          {isComplete ? level : 'Which level?'}
        </Text>
        {isComplete && <Badge label={mark} colour="primary" />}
      </Row>
      {passages.map((passage, index) => (
        <Stack key={passage.text} gap="sm">
          <RichText>{passage.text}</RichText>
          {index < visibleCount && (
            <Row align="flex-start" style={[styles.comment, { backgroundColor: colours.selected }]}>
              <Icon name="comment-text-outline" colour="primary" size={18} />
              <Stack fills>
                <Text preset="secondary" aria-label={`Comment: ${passage.comment}`}>
                  {passage.comment}
                </Text>
              </Stack>
            </Row>
          )}
        </Stack>
      ))}
      {!isComplete && (
        <ChipRow>
          <Chip label="Show next comment" icon="arrow-down" onPress={revealNextStep} />
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  comment: { padding: SPACING.md, borderRadius: RADII.small },
});
