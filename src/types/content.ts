import type { Topic, TopicId } from './course';
import type { Drawing } from './drawings';
import type { Figure } from './figures';
import type { ExamSkill, GlossaryTerm, Note } from './notes';
import type { Question, QuestionSummary, WrittenQuestion } from './questions';

/**
 * The bundled content. Each function evaluates its files on first use, and a list function returns
 * the same array on every call. A `get` returns undefined for an id that the content no longer has.
 */
export type Content = {
  topics: Topic[];
  getTopic: (topicId: TopicId) => Topic;
  /** In course order. */
  listNotes: () => Note[];
  getNote: (noteId: string) => Note | undefined;
  listTerms: () => GlossaryTerm[];
  getTerm: (termId: string) => GlossaryTerm | undefined;
  getFigure: (figureId: string) => Figure | undefined;
  getDrawing: (drawingId: string) => Drawing | undefined;
  listExamSkills: () => ExamSkill[];
  listWrittenQuestions: () => WrittenQuestion[];
  /** Bank questions and templates. Evaluates no question file. */
  listQuestionSummaries: () => QuestionSummary[];
  /** `questionId` is a bank question's id, a template's id or `<templateId>:<seed>`. */
  getQuestionSummary: (questionId: string) => QuestionSummary | undefined;
  /** `questionId` is a bank question's id or `<templateId>:<seed>`. */
  getQuestion: (questionId: string) => Question | undefined;
};
