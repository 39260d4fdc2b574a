import type { Question } from '../../src/types/questions';
import type { ContentRule } from './contentRule';

/** The Jaccard similarity of two stems' word pairs at which they count as near-duplicates. */
const MAX_STEM_SIMILARITY = 0.7;

export const findOptionErrors: ContentRule = ({ questions }) =>
  questions.flatMap(question => {
    if (question.type === 'numeric') {
      return [];
    }
    const options = question.type === 'mcq' ? question.options : question.correct;
    if (new Set(options).size !== options.length) {
      return [`${question.id}: options are not distinct`];
    }
    if (question.type === 'ordering') {
      return [];
    }
    const coveredOptions = [question.correct, ...Object.keys(question.distractorFeedback)];
    const isCovered =
      coveredOptions.length === options.length &&
      options.every(option => coveredOptions.includes(option));
    return isCovered ? [] : [`${question.id}: correct and distractorFeedback do not match options`];
  });

function getWordPairs(question: Question): Set<string> {
  const words = question.stem.toLowerCase().match(/[^\s*.,?:]+/g) ?? [];
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

function calculateSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter(pair => right.has(pair)).length;
  return sharedCount / (left.size + right.size - sharedCount);
}

export const findNearDuplicateStems: ContentRule = (files, allFiles) => {
  const stems = allFiles.flatMap(({ questions }) =>
    questions.map(question => ({ id: question.id, pairs: getWordPairs(question) })),
  );
  return files.questions.flatMap(question => {
    const pairs = getWordPairs(question);
    return stems
      .filter(
        other =>
          other.id !== question.id &&
          calculateSimilarity(pairs, other.pairs) >= MAX_STEM_SIMILARITY,
      )
      .map(other => `${question.id}: stem is a near-duplicate of ${other.id}`);
  });
};
