import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { CourseBadges } from '../../../components/CourseBadges';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { getAnswerStatus } from '../../../helpers/written/getAnswerStatus';
import { MAX_MARK } from '../../../helpers/written/markLevels';
import { useAppSelector } from '../../../providers/StoreProvider';
import { useAppNavigation } from '../../../providers/useAppNavigation';
import { EMPTY_WRITTEN_ANSWER } from '../../../store/writtenAnswersSlice';
import type { WrittenQuestion } from '../../../types/questions';
import { QUESTION_STYLES } from './questionStyles';

export const WrittenQuestionRow = memo(function WrittenQuestionRow({
  question,
}: {
  question: WrittenQuestion;
}): ReactElement {
  const navigation = useAppNavigation();
  // The row stays mounted below the editor, so it selects only values that typing leaves unchanged.
  const status = useAppSelector(state =>
    getAnswerStatus(state.writtenAnswers[question.id] ?? EMPTY_WRITTEN_ANSWER),
  );
  const mark = useAppSelector(state => state.writtenAnswers[question.id]?.mark);
  return (
    <ListRow
      title={question.title}
      detail={
        <Row gap="xs" wraps>
          <Text preset="secondary" colour="textMuted" style={styles.label}>
            {QUESTION_STYLES[question.style].label}
          </Text>
          {status === 'draft' && <Badge label="Draft" colour="warning" />}
          {status === 'unmarked' && <Badge label="Ready to mark" colour="blue" />}
          {status === 'marked' && (
            <Badge label={`Marked ${mark} of ${MAX_MARK}`} colour="success" />
          )}
          <CourseBadges tags={question} />
        </Row>
      }
      onPress={() => navigation.navigate('WrittenAnswer', { questionId: question.id })}
    />
  );
});

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
