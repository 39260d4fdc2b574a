import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { TwoPanes } from '../../../components/TwoPanes';
import { useIsKeyboardVisible } from '../../../components/useIsKeyboardVisible';
import { useAppNavigation } from '../../../providers/useAppNavigation';
import { useTheme } from '../../../theme/theme';
import type { WrittenQuestion } from '../../../types/questions';
import { QuestionPrompt } from '../QuestionPrompt';
import { AnswerField } from './AnswerField';
import { useWrittenAnswer } from './useWrittenAnswer';

export function WritingPage({ question }: { question: WrittenQuestion }): ReactElement {
  const navigation = useAppNavigation();
  const { isPresenting } = useTheme();
  const { answer, changeAnswer } = useWrittenAnswer(question.id);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isConfirming, setIsConfirming] = useState(false);

  function revealMarkScheme(): void {
    changeAnswer({ isRevealed: true });
  }

  function finishAnswer(): void {
    if (answer.text.trim() === '' && !isPresenting) {
      setIsConfirming(true);
    } else {
      revealMarkScheme();
    }
  }

  // While the keyboard is open, the footer gives its height to the text, and Done closes it.
  return (
    <Screen
      hasTwoPanes
      header={
        <Header
          title="6 marks"
          action={isKeyboardVisible && <Chip label="Done" onPress={() => Keyboard.dismiss()} />}
          onBack={navigation.goBack}
        />
      }
      footer={!isKeyboardVisible && <Button label="Check my answer" onPress={finishAnswer} />}
    >
      <TwoPanes
        first={<QuestionPrompt question={question} />}
        second={<AnswerField question={question} />}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Nothing typed yet"
          message="You will learn more if you have a go first. If you wrote your answer on paper, carry on."
          confirmLabel="Show the model answer"
          cancelLabel="Keep writing"
          isDestructive={false}
          onConfirm={revealMarkScheme}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
