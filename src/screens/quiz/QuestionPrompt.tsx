import { memo, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { CourseBadges } from '../../components/CourseBadges';
import { FigureCard } from '../../components/figures/FigureCard';
import { RichText } from '../../components/RichText';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useContent } from '../../providers/ContentProvider';
import { TOPIC_COLOURS } from '../../theme/colours';
import type { Question, WrittenQuestion } from '../../types/questions';
import { useScreenReaderFocus } from './useScreenReaderFocus';

export const QuestionPrompt = memo(function QuestionPrompt({
  question,
}: {
  question: Question | WrittenQuestion;
}): ReactElement {
  const { getTopic, getDrawing } = useContent();
  const stemRef = useScreenReaderFocus(question.id);
  return (
    <Stack gap="md">
      <Row wraps gap="xs">
        <Badge label={getTopic(question.topicId).title} colour={TOPIC_COLOURS[question.topicId]} />
        <CourseBadges tags={question} />
      </Row>
      <Stack gap="sm" testID={`question-${question.id}`}>
        {question.stem
          .split('\n')
          .filter(Boolean)
          .map((paragraph, index) => (
            <RichText key={paragraph} ref={index === 0 ? stemRef : undefined} preset="stem">
              {paragraph}
            </RichText>
          ))}
      </Stack>
      {question.figure && <FigureCard figure={question.figure} getDrawing={getDrawing} />}
    </Stack>
  );
});
