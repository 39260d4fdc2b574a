import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../components/useLayout';
import { drawNoteQuestion, listNoteQuestions } from '../../helpers/quiz/drawNoteQuestion';
import { useContent } from '../../providers/ContentProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { selectCourseLevel } from '../../store/selectors';
import type { AnswerDraft, MarkedAnswer } from '../../types/attempts';
import type { ScreenProps } from '../../types/routes';
import { ButtonGroup } from './ButtonGroup';
import { PeriodicTableButton } from './PeriodicTableButton';
import { QuestionPage } from './QuestionPage';

type Round = { index: number; draft: AnswerDraft | null; answer?: MarkedAnswer };

/** "Try a question": nothing here is stored or earns XP. */
export function SingleQuestionScreen({
  navigation,
  route,
}: ScreenProps<'SingleQuestion'>): ReactElement {
  const { noteId } = route.params;
  const { listQuestionSummaries, getQuestion } = useContent();
  const { idGenerator } = useServices();
  const { isTextOversized } = useLayout();
  const level = useAppSelector(selectCourseLevel);
  const [seed] = useState(() => idGenerator.createId());
  const [round, setRound] = useState<Round>({ index: 0, draft: null });
  const summaries = useMemo(
    () => listNoteQuestions(listQuestionSummaries(), noteId, level),
    [listQuestionSummaries, noteId, level],
  );
  const question = useMemo(
    () => getQuestion(drawNoteQuestion(summaries, seed, round.index) ?? ''),
    [getQuestion, summaries, seed, round.index],
  );
  const header = (
    <Header title="Try a question" onBack={navigation.goBack} action={<PeriodicTableButton />} />
  );

  if (!question) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Not in your course"
          message="This note’s questions are for a different tier or course."
          actionLabel="Back to the note"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  const hasAnother =
    round.index + 1 < summaries.length || summaries.some(summary => summary.isTemplate);
  return (
    <QuestionPage
      header={header}
      question={question}
      shuffleSeed={seed}
      draft={round.draft}
      answer={round.answer}
      onDraftChange={draft => setRound({ ...round, draft })}
      onSubmit={answer => setRound({ ...round, answer })}
      nextActions={
        <ButtonGroup
          isStacked={isTextOversized}
          buttons={[
            hasAnother && {
              label: 'Try another',
              variant: 'secondary',
              onPress: () => setRound({ index: round.index + 1, draft: null }),
            },
            { label: 'Done', onPress: navigation.goBack },
          ]}
        />
      }
    />
  );
}
