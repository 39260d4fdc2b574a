import { describeAttempt } from '../../../src/helpers/progress/describeAttempt';

const ATTEMPT = {
  status: 'completed',
  startedAt: new Date('2027-01-10T23:58').getTime(),
  finishedAt: new Date('2027-01-11T00:02').getTime(),
  score: 4,
  answers: Array.from({ length: 5 }),
  xpEarned: 40,
};

it.each([
  ['a completed attempt', {}, true, 'Yesterday · 4 of 5 · +40\u00A0XP'],
  ['an attempt with XP hidden', {}, false, 'Yesterday · 4 of 5'],
  ['an attempt that earned nothing', { xpEarned: 0 }, true, 'Yesterday · 4 of 5'],
  ['an abandoned attempt', { status: 'abandoned' }, true, 'Yesterday · left early'],
])('describes %s', (_name, overrides, showsXp, expectedText) => {
  expect(describeAttempt({ ...ATTEMPT, ...overrides }, { today: '2027-01-11', showsXp })).toBe(
    expectedText,
  );
});

it('puts `separator` after the date only', () => {
  expect(describeAttempt(ATTEMPT, { today: '2027-01-11', showsXp: true, separator: '\n' })).toBe(
    'Yesterday\n4 of 5 · +40\u00A0XP',
  );
});
