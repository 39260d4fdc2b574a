import { computeOnce } from '../helpers/collections/computeOnce';
import { indexById } from '../helpers/collections/indexById';
import { parseQuestionId } from '../helpers/quiz/questionIds';
import { QUESTION_TEMPLATES } from '../helpers/templates/questionTemplates';
import type { Content } from '../types/content';
import type { Topic } from '../types/course';
import type { Drawing } from '../types/drawings';
import type { Figure } from '../types/figures';
import type { ExamSkill, GlossaryTerm, Note } from '../types/notes';
import type { Question, QuestionSummary, WrittenQuestion } from '../types/questions';

type Loader<Data> = () => Data;

/** A file is evaluated when its loader is first called. The content test validates every file. */
export type ContentFiles = {
  topics: Loader<Topic[]>;
  questionIndex: Loader<QuestionSummary[]>;
  examSkills: Loader<ExamSkill[]>[];
  terms: Loader<GlossaryTerm[]>[];
  figures: Loader<Record<string, Figure>>[];
  writtenQuestions: Loader<WrittenQuestion[]>[];
  notes: Loader<Note[]>[];
  /** Keyed by specRef. */
  questions: Record<string, Loader<Question[]>>;
  drawings: Record<string, Loader<Drawing>>;
};

function combineLoaders<Item>(loaders: Loader<Item[]>[]): Loader<Item[]> {
  return computeOnce(() => loaders.flatMap(loadItems => loadItems()));
}

function createLookup<Item extends { id: string }>(
  listItems: Loader<Item[]>,
): (id: string) => Item | undefined {
  const getIndex = computeOnce(() => indexById(listItems()));
  return id => getIndex().get(id);
}

export function createContent(files: ContentFiles): Content {
  const topics = files.topics();
  const listNotes = combineLoaders(files.notes);
  const listTerms = combineLoaders(files.terms);
  const listQuestionSummaries = combineLoaders([files.questionIndex, () => QUESTION_TEMPLATES]);
  const getSummary = createLookup(listQuestionSummaries);
  const getTemplate = createLookup(() => QUESTION_TEMPLATES);
  const getFigures = computeOnce(
    () => new Map(files.figures.flatMap(loadFigures => Object.entries(loadFigures()))),
  );

  return {
    topics,
    getTopic(topicId) {
      const topic = topics.find(({ id }) => id === topicId);
      if (!topic) {
        throw new Error(`topics.json has no topic with topicId ${topicId}`);
      }
      return topic;
    },
    listNotes,
    getNote: createLookup(listNotes),
    listTerms,
    getTerm: createLookup(listTerms),
    getFigure: figureId => getFigures().get(figureId),
    getDrawing: drawingId => files.drawings[drawingId]?.(),
    listExamSkills: combineLoaders(files.examSkills),
    listWrittenQuestions: combineLoaders(files.writtenQuestions),
    listQuestionSummaries,
    getQuestionSummary: questionId => getSummary(parseQuestionId(questionId).sourceId),
    getQuestion(questionId) {
      const { sourceId, seed } = parseQuestionId(questionId);
      if (seed !== undefined) {
        return getTemplate(sourceId)?.createQuestion(seed);
      }
      const summary = getSummary(questionId);
      return summary && files.questions[summary.specRef]?.().find(({ id }) => id === questionId);
    },
  };
}
