import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { COACH_APPEARANCE } from '../../components/coachAppearance';
import { Icon } from '../../components/Icon';
import { Marker } from '../../components/Marker';
import { RichText } from '../../components/RichText';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WorkingSteps } from '../../components/WorkingSteps';
import { describeMistake } from '../../helpers/marking/describeMistake';
import { formatCorrectAnswer } from '../../helpers/marking/formatCorrectAnswer';
import { markAnswer } from '../../helpers/marking/markAnswer';
import { getPlainText } from '../../helpers/notes/inlineMarkup';
import { parseWorking } from '../../helpers/notes/parseWorking';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import type { MarkedAnswer } from '../../types/attempts';
import type { MultipleChoiceQuestion, OrderingQuestion, Question } from '../../types/questions';
import { useScreenReaderFocus } from './useScreenReaderFocus';

function RightAnswer({
  question,
}: {
  question: MultipleChoiceQuestion | OrderingQuestion;
}): ReactElement {
  const items = question.type === 'mcq' ? [question.correct] : question.correct;
  return (
    <Stack gap="sm">
      <Text preset="captionLabel" colour="textMuted">
        {question.type === 'mcq' ? 'The right answer' : 'The right order'}
      </Text>
      {items.map((item, index) => (
        <Row key={item} gap="md">
          <Marker
            icon={question.type === 'mcq' ? 'check-bold' : undefined}
            text={String(index + 1)}
            colour="success"
            surface="successSurface"
          />
          <Stack fills>
            <RichText preset="label" colour="success">
              {item}
            </RichText>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

function FollowUpLinks({ question: { noteId, coachSetup } }: { question: Question }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ChipRow>
      <Chip
        label="Read the note"
        icon="book-open-page-variant-outline"
        onPress={() => navigation.navigate('Note', { noteId })}
      />
      {coachSetup && (
        <Chip
          label="Open in coach"
          icon={COACH_APPEARANCE[coachSetup.coach].icon}
          onPress={() =>
            navigation.navigate('Coach', { coach: coachSetup.coach, setup: coachSetup })
          }
        />
      )}
    </ChipRow>
  );
}

type Props = { question: Question; answer: MarkedAnswer };

/** The verdict, the learner's particular mistake, the right answer and the worked explanation. */
export function Feedback({ question, answer }: Props): ReactElement {
  const { mistake } = markAnswer(question, answer.given);
  const mistakeText = !answer.correct && mistake ? describeMistake(mistake) : undefined;
  const verdict = answer.correct ? 'Correct' : 'Not quite';
  const colour = answer.correct ? 'success' : 'error';
  const working = {
    ...parseWorking(question.explanation),
    answer: question.type === 'numeric' ? formatCorrectAnswer(question) : undefined,
  };
  // The screen reader speaks the verdict as it takes the focus, so only the mistake is announced.
  const verdictRef = useScreenReaderFocus(question.id, mistakeText && getPlainText(mistakeText));
  return (
    <Stack gap="md">
      <Row>
        <Icon name={answer.correct ? 'check-circle' : 'close-circle'} colour={colour} size={30} />
        <Text ref={verdictRef} role="heading" aria-level={2} preset="subtitle" colour={colour}>
          {verdict}
        </Text>
      </Row>
      {mistakeText && <RichText>{mistakeText}</RichText>}
      <Card style={styles.working}>
        {!answer.correct && question.type !== 'numeric' && <RightAnswer question={question} />}
        <WorkingSteps working={working} />
      </Card>
      <FollowUpLinks question={question} />
    </Stack>
  );
}

const styles = StyleSheet.create({ working: { gap: SPACING.md, borderWidth: 0 } });
