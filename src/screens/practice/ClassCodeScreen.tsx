import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { readClassCode } from '../../helpers/classCode/classCodes';
import { useContent } from '../../providers/ContentProvider';
import { useAppDispatch } from '../../providers/StoreProvider';
import { startClassQuiz } from '../../store/courseThunks';
import type { ScreenProps } from '../../types/routes';
import { ClassQuizCard } from './ClassQuizCard';
import { CodeBoard } from './CodeBoard';

/** Reads the code back as a learner's device would, so the teacher sees exactly the class's quiz. */
export function ClassCodeScreen({ navigation, route }: ScreenProps<'ClassCode'>): ReactElement {
  const { code } = route.params;
  const dispatch = useAppDispatch();
  const content = useContent();
  const result = useMemo(() => readClassCode(code, content), [code, content]);
  if (!result.ok) {
    throw new Error(`route.params.code ${code} is invalid: ${result.error.kind}`);
  }

  const runQuiz = (): void => {
    dispatch(startClassQuiz(result.value));
    navigation.navigate('Player', { slot: 'quiz' });
  };

  return (
    <Screen
      hasTwoPanes
      header={<Header title="Class code" onBack={navigation.goBack} />}
      footer={<Button label="Run this quiz" onPress={runQuiz} />}
    >
      <CodeBoard code={code} />
      <ClassQuizCard quiz={result.value} />
    </Screen>
  );
}
