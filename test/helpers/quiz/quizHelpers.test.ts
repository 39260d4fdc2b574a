import fc from 'fast-check';
import { drawNoteQuestion } from '../../../src/helpers/quiz/drawNoteQuestion';
import { readDraft } from '../../../src/helpers/quiz/readDraft';
import { findDropIndex, moveItem } from '../../../src/helpers/quiz/reorderItems';
import { shuffleChoices } from '../../../src/helpers/quiz/shuffleChoices';
import { createSeededRandom } from '../../../src/helpers/random/seededRandom';

describe('shuffleChoices', () => {
  it('never starts an ordering question solved', () => {
    const question = { id: 'q', type: 'ordering', correct: ['a', 'b', 'c'] };

    fc.assert(
      fc.property(fc.string(), seed => {
        const items = shuffleChoices(question, seed);

        expect(items).not.toEqual(question.correct);
        expect([...items].sort()).toEqual(question.correct);
      }),
    );
  });

  it('puts the first option in each position about equally often', () => {
    const question = { id: 'q', type: 'mcq', options: ['a', 'b', 'c', 'd'] };
    const counts = [0, 0, 0, 0];

    for (let seed = 0; seed < 1000; seed += 1) {
      counts[shuffleChoices(question, `attempt-${seed}`).indexOf('a')] += 1;
    }

    expect(Math.min(...counts)).toBeGreaterThan(200);
  });
});

it('keeps the random sequence that stored template ids and class codes depend on', () => {
  const random = createSeededRandom('2027-01-11');

  expect([random.pickInteger(0, 999), random.shuffleItems([1, 2, 3, 4, 5])]).toEqual([
    79,
    [5, 3, 4, 1, 2],
  ]);
});

describe('findDropIndex', () => {
  it.each([
    [0, 24, 0],
    [0, 51, 1],
    [0, 126, 2],
    [0, 999, 2],
    [2, -51, 1],
    [2, -999, 0],
  ])('takes row %i dragged by %i to index %i', (fromIndex, distance, expectedIndex) => {
    expect(findDropIndex([50, 100, 50], fromIndex, distance)).toBe(expectedIndex);
  });
});

it('moves an item without disturbing the order of the others', () => {
  expect(moveItem(['a', 'b', 'c', 'd'], 0, 2)).toEqual(['b', 'c', 'a', 'd']);
});

describe('readDraft', () => {
  const question = { type: 'numeric', unit: 'g' };

  it('reads typed text as a number', () => {
    expect(readDraft(question, { text: ' 0,25 ', unit: 'kg' })).toEqual({
      ok: true,
      value: { value: 0.25, unit: 'kg' },
    });
  });

  it('asks for a missing unit', () => {
    expect(readDraft(question, { text: '2' })).toEqual({
      ok: false,
      error: 'Choose a unit for your answer.',
    });
  });
});

it('draws each question of a note once before any comes again', () => {
  const questions = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

  expect([0, 1, 2].map(round => drawNoteQuestion(questions, 'seed', round)).sort()).toEqual([
    'a',
    'b',
    'c',
  ]);
});
