import type { CourseLevel } from '../../types/course';
import type { QuestionSummary } from '../../types/questions';
import { isInCourse } from '../course/isInCourse';
import { createSeededRandom } from '../random/seededRandom';
import { createQuestionId } from './questionIds';

export function listNoteQuestions(
  summaries: QuestionSummary[],
  noteId: string,
  level: CourseLevel,
): QuestionSummary[] {
  return summaries.filter(summary => summary.noteId === noteId && isInCourse(summary, level));
}

/** The id of a note's question for `round`. Each question comes once before any comes again. */
export function drawNoteQuestion(
  questions: QuestionSummary[],
  seed: string,
  round: number,
): string | undefined {
  const summary = createSeededRandom(seed).shuffleItems(questions)[round % questions.length];
  return summary && createQuestionId(summary, createSeededRandom(`${seed}/${round}`));
}
