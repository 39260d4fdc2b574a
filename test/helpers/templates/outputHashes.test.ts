import { createHash } from 'node:crypto';
import { QUESTION_TEMPLATES } from '../../../src/helpers/templates/questionTemplates';
import OUTPUT_HASHES from './outputHashes.json';

const SEED_COUNT = 20;

function hashOutput(template) {
  const questions = Array.from({ length: SEED_COUNT }, (_, seed) => template.createQuestion(seed));
  return createHash('sha256').update(JSON.stringify(questions)).digest('hex');
}

it('keeps the output of every template, because a changed template needs a new id', () => {
  const hashes = QUESTION_TEMPLATES.map(template => [template.id, hashOutput(template)]);

  expect(Object.fromEntries(hashes)).toEqual(OUTPUT_HASHES);
});
