import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { readClassCode } from '../../helpers/classCode/classCodes';
import { CODE_LENGTH } from '../../helpers/classCode/codeText';
import { describeClassCodeError } from '../../helpers/classCode/describeClassCodeError';
import { useContent } from '../../providers/ContentProvider';
import { useAppDispatch } from '../../providers/StoreProvider';
import { startClassQuiz } from '../../store/courseThunks';
import type { ScreenProps } from '../../types/routes';
import { ClassQuizCard } from './ClassQuizCard';

export function EnterClassCodeScreen({ navigation }: ScreenProps<'EnterClassCode'>): ReactElement {
  const dispatch = useAppDispatch();
  const content = useContent();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = useMemo(() => readClassCode(text, content), [text, content]);
  const error = result.ok ? undefined : result.error;
  const isIncomplete = error?.kind === 'empty' || error?.kind === 'tooShort';

  function changeText(newText: string): void {
    setText(newText);
    setIsSubmitted(false);
  }

  function submitCode(): void {
    if (result.ok) {
      dispatch(startClassQuiz(result.value));
      navigation.replace('Player', { slot: 'quiz' });
    } else {
      setIsSubmitted(true);
    }
  }

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={<Button label="Start quiz" onPress={submitCode} />}
    >
      <Stack gap="sm">
        <Text role="heading" preset="title">
          Join a class quiz
        </Text>
        <Text colour="textMuted">
          Type the code from your teacher. Capitals and spaces don’t matter.
        </Text>
      </Stack>
      <TextField
        label="Class code"
        preset="equation"
        value={text}
        placeholder={`${CODE_LENGTH} characters`}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        tone={result.ok ? 'success' : undefined}
        leading={
          <Icon
            name={result.ok ? 'check-circle' : 'key-outline'}
            colour={result.ok ? 'success' : 'textMuted'}
          />
        }
        message={
          error && (isSubmitted || !isIncomplete) ? describeClassCodeError(error) : undefined
        }
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      {result.ok && <ClassQuizCard quiz={result.value} />}
    </Screen>
  );
}
