import fc from 'fast-check';

/** The same seeds on every run, because fast-check is seeded globally. */
const SEEDS = fc.sample(fc.noBias(fc.integer({ min: 0, max: 999_999 })), 40);

export function generateQuestions(template) {
  return SEEDS.map(seed => template.createQuestion(seed));
}
