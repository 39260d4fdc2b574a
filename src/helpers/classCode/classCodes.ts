import type { ClassCodeError, ClassQuiz, ClassQuizSetup } from '../../types/classCode';
import type { Content } from '../../types/content';
import { topicIdSchema, type CourseLevel, type Topic } from '../../types/course';
import type { QuestionSummary } from '../../types/questions';
import type { Result } from '../../types/result';
import { listSpecRefs } from '../course/courseSections';
import { drawQuiz, QUIZ_LENGTHS } from '../quiz/drawQuiz';
import { filterQuestions } from '../quiz/filterQuestions';
import { hashText } from '../random/seededRandom';
import { FIELD_SIZES, packFields, unpackFields } from './codeFields';
import { formatCode, parseCode } from './codeText';

const LEVELS: CourseLevel[] = [
  { course: 'combined', tier: 'foundation' },
  { course: 'combined', tier: 'higher' },
  { course: 'separate', tier: 'foundation' },
  { course: 'separate', tier: 'higher' },
];

const MISTYPED = { ok: false, error: { kind: 'mistyped' } } as const;

/** Sorted by id, so that reordering the content changes neither the edition nor a quiz. */
function listTopicQuestions(topic: Topic, content: Content): QuestionSummary[] {
  return content
    .listQuestionSummaries()
    .filter(summary => summary.topicId === topic.id)
    .sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** A hash of everything in `topic` that a draw depends on. Other topics can change freely. */
function calculateEdition(topic: Topic, content: Content): number {
  const outline = topic.subtopics.map(subtopic => listSpecRefs([subtopic]));
  const questions = listTopicQuestions(topic, content).map(
    ({ id, specRef, tier, course, difficulty }) => [id, specRef, tier, course, difficulty],
  );
  const hash = hashText(JSON.stringify([outline, questions]));
  // The low bits of FNV-1a mix poorly, so the high bits are folded into them.
  return ((hash >>> 16) ^ (hash & 0xffff)) % FIELD_SIZES.edition;
}

export function listClassQuizCandidates(
  { topicId, subtopicIds, level }: ClassQuizSetup,
  content: Content,
): QuestionSummary[] {
  const topic = content.getTopic(topicId);
  const specRefs = listSpecRefs(topic.subtopics.filter(({ id }) => subtopicIds.includes(id)));
  return filterQuestions(listTopicQuestions(topic, content), level, { specRefs });
}

/** `seed` chooses between the quizzes that one `setup` can give. */
export function createClassCode(setup: ClassQuizSetup, content: Content, seed: string): string {
  const topic = content.getTopic(setup.topicId);
  const payload = packFields({
    variant: hashText(seed) % FIELD_SIZES.variant,
    edition: calculateEdition(topic, content),
    subtopicMask: topic.subtopics.reduce(
      (mask, { id }, index) => (setup.subtopicIds.includes(id) ? mask | (1 << index) : mask),
      0,
    ),
    levelIndex: LEVELS.findIndex(
      ({ course, tier }) => course === setup.level.course && tier === setup.level.tier,
    ),
    lengthIndex: QUIZ_LENGTHS.indexOf(setup.length),
    topicIndex: topicIdSchema.options.indexOf(setup.topicId),
  });
  return formatCode(payload);
}

/** The quiz depends only on `text` and `content`, never on a learner's history or settings. */
export function readClassCode(text: string, content: Content): Result<ClassQuiz, ClassCodeError> {
  const payload = parseCode(text);
  if (!payload.ok) {
    return payload;
  }
  const fields = unpackFields(payload.value);
  const topicId = fields && topicIdSchema.options[fields.topicIndex];
  const level = fields && LEVELS[fields.levelIndex];
  const length = fields && QUIZ_LENGTHS[fields.lengthIndex];
  if (!fields?.subtopicMask || !topicId || !level || !length) {
    return MISTYPED;
  }
  const topic = content.getTopic(topicId);
  if (fields.edition !== calculateEdition(topic, content)) {
    return { ok: false, error: { kind: 'otherEdition' } };
  }
  const subtopicIds = topic.subtopics
    .filter((_, index) => fields.subtopicMask & (1 << index))
    .map(subtopic => subtopic.id);
  const setup = { topicId, subtopicIds, level, length };
  const code = formatCode(payload.value);
  const candidates = listClassQuizCandidates(setup, content);
  const questionIds = drawQuiz({ candidates, cards: {}, length, seed: code });
  return questionIds.length === 0 ? MISTYPED : { ok: true, value: { ...setup, code, questionIds } };
}
