import type { ContentRule } from './contentRule';
import { countQuestions } from './countQuestions';

const MIN_SECTION_QUESTION_COUNT = 5;
const MIN_PRACTICAL_QUESTION_COUNT = 12;

export const findCoverageGaps: ContentRule = ({ topic, notes, questions }) => [
  ...topic.subtopics
    .flatMap(subtopic => subtopic.sections)
    .flatMap(({ specRef, tier, course }) => {
      const hasNote = notes.some(
        note =>
          note.kind === 'note' &&
          note.specRef === specRef &&
          note.tier === tier &&
          note.course === course,
      );
      const questionCount = questions.filter(question => question.specRef === specRef).length;
      return [
        ...(hasNote ? [] : [`section ${specRef} has no note with its tier and course`]),
        ...(questionCount >= MIN_SECTION_QUESTION_COUNT
          ? []
          : [`section ${specRef} has ${questionCount} questions`]),
      ];
    }),
  ...notes.flatMap(note => {
    if (note.kind === 'practical') {
      const questionCount = questions.filter(
        ({ practicalId }) => practicalId === note.practicalId,
      ).length;
      if (questionCount < MIN_PRACTICAL_QUESTION_COUNT) {
        return [`practical ${note.practicalId} has ${questionCount} questions`];
      }
    }
    const needsQuestion = note.kind === 'note' || note.kind === 'practical';
    const hasQuestion = questions.some(
      ({ noteId, tier, course }) =>
        noteId === note.id && tier === note.tier && course === note.course,
    );
    return needsQuestion && !hasQuestion
      ? [`${note.id}: has no question with its tier and course`]
      : [];
  }),
];

export const findUnmetTopicTargets: ContentRule = ({ notes, questions, writtenQuestions }) => {
  const counts = countQuestions(questions);
  const targets = {
    'at least 60 questions': counts.total >= 60,
    'at least 30 Combined Foundation questions': counts.combinedFoundation >= 30,
    'at most 50% recall': counts.recallPct <= 50,
    'the correct option longest in at most 30%': counts.longestCorrectPct <= 30,
    'the correct option shortest in at most 30%': counts.shortestCorrectPct <= 30,
    'all three difficulties': new Set(questions.map(question => question.difficulty)).size === 3,
    'at least 2 written questions': writtenQuestions.length >= 2,
    'key equations': notes.some(note => note.kind === 'equation'),
    'symbols and units': notes.some(note => note.kind === 'symbolUnit'),
  };
  return Object.entries(targets)
    .filter(([, isMet]) => !isMet)
    .map(([target]) => `the topic needs ${target}`);
};
