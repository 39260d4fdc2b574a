import { memo, type ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { RichText } from '../../../components/RichText';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TwoPanes } from '../../../components/TwoPanes';
import { useRevealedSteps } from '../../../components/useRevealedSteps';
import { useTheme } from '../../../theme/theme';
import type { WrittenQuestion } from '../../../types/questions';

type Props = { question: WrittenQuestion; answerText: string };

/** The learner's answer with the indicative points and the model answer. */
export const AnswerComparison = memo(function AnswerComparison({
  question: { indicativePoints, modelAnswer },
  answerText,
}: Props): ReactElement {
  const { visibleCount, isComplete, revealNextStep } = useRevealedSteps(
    indicativePoints.length + 1,
  );
  const { isPresenting } = useTheme();
  const hasText = answerText.trim() !== '';
  const ownAnswerCard = (
    <Callout tone="neutral" icon="pencil-outline" title="Your answer">
      <Text selectable colour={hasText ? 'text' : 'textMuted'}>
        {hasText ? answerText : 'Nothing typed. Use the answer that you wrote on paper.'}
      </Text>
    </Callout>
  );
  const pointsCard = (
    <Card>
      <Text role="heading" aria-level={2} preset="label">
        Indicative points
      </Text>
      <Text preset="secondary" colour="textMuted">
        A guide, not one mark each. You do not need them all, and other correct points count.
      </Text>
      {indicativePoints.slice(0, visibleCount).map(point => (
        <Row key={point} gap="md" align="flex-start">
          <Text aria-hidden colour="primary">
            •
          </Text>
          <Stack fills>
            <RichText>{point}</RichText>
          </Stack>
        </Row>
      ))}
      {!isComplete && (
        <ChipRow>
          <Chip
            label={
              visibleCount < indicativePoints.length ? 'Show next point' : 'Show the model answer'
            }
            icon="arrow-down"
            onPress={revealNextStep}
          />
        </ChipRow>
      )}
    </Card>
  );
  const modelAnswerCard = isComplete ? (
    <Callout tone="success" title="Model answer">
      {modelAnswer
        .split('\n')
        .filter(Boolean)
        .map(paragraph => (
          <RichText key={paragraph}>{paragraph}</RichText>
        ))}
    </Callout>
  ) : (
    <Callout
      tone="neutral"
      icon="eye-off-outline"
      title="Model answer"
      message="Hidden until you have shown every indicative point."
    />
  );
  return (
    <TwoPanes
      first={
        <>
          {(hasText || !isPresenting) && ownAnswerCard}
          {pointsCard}
        </>
      }
      second={modelAnswerCard}
    />
  );
});
