import { useState, type ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { formatCount } from '../../../helpers/text/formatCount';
import {
  countWords,
  describeLengthError,
  MAX_ANSWER_LENGTH,
} from '../../../helpers/written/answerText';
import type { WrittenQuestion } from '../../../types/questions';
import { QUESTION_STYLES } from './questionStyles';
import { useWrittenAnswer } from './useWrittenAnswer';

/** Stores every edit. It has no `maxLength`, which would silently truncate a long paste. */
export function AnswerField({ question }: { question: WrittenQuestion }): ReactElement {
  const { answer, changeAnswer } = useWrittenAnswer(question.id);
  const [lengthError, setLengthError] = useState<string>();

  function storeText(text: string): void {
    const error = describeLengthError(text);
    setLengthError(error);
    if (!error) {
      // A mark belongs to the text that it was given for.
      changeAnswer({ text, mark: null });
    }
  }

  return (
    <Stack gap="xs">
      <TextField
        label="Your answer"
        multiline
        // Autocorrect would rewrite formulae and terms, such as alkene to alkane.
        autoCorrect={false}
        placeholder={QUESTION_STYLES[question.style].hint}
        value={answer.text}
        message={lengthError}
        onChangeText={storeText}
      />
      <Row justify="space-between" wraps>
        <Text preset="caption" colour="textMuted">
          {formatCount(countWords(answer.text), 'word')}
        </Text>
        <Text preset="caption" colour="textMuted">
          {`${formatCount(answer.text.length)} of ${formatCount(MAX_ANSWER_LENGTH, 'character')}`}
        </Text>
      </Row>
    </Stack>
  );
}
