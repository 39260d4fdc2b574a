import { countStatuses, listChecklistItems } from '../../../src/helpers/checklist/checklistItems';
import { findNextStep } from '../../../src/helpers/checklist/findNextStep';
import { content } from '../../support/content';
import { COMBINED_FOUNDATION, SEPARATE_HIGHER } from '../../support/courseArbitraries';

const SECURE = [true, true, true];

/** The topic has three sections at this level: 4.5.1.1 and 4.5.1.2, and 4.5.1.3 on Higher. */
function listItems(recentResults) {
  const level = { course: 'combined', tier: 'higher' };
  return listChecklistItems(content.getTopic('energy'), level, recentResults);
}

it.each([
  [[], 'notStarted'],
  [[false], 'needsWork'],
  [[true, true], 'needsWork'],
  [[true, true, true], 'secure'],
  [[false, false, true, true, true], 'secure'],
  [[true, true, true, true, false], 'needsWork'],
])('gives results %j the status %s', (results, expectedStatus) => {
  expect(listItems({ '4.5.1.1': results })[0].status).toBe(expectedStatus);
});

it('counts the sections of each status', () => {
  const items = listItems({ '4.5.1.1': SECURE, '4.5.1.2': [false], '4.5.2.1': SECURE });

  expect(countStatuses(items)).toEqual({ secure: 1, needsWork: 1, notStarted: 1 });
});

it.each([
  [COMBINED_FOUNDATION, 80],
  [SEPARATE_HIGHER, 124],
])('lists only the sections of level %j', (level, expectedCount) => {
  const items = content.topics.flatMap(topic => listChecklistItems(topic, level, {}));

  expect(items).toHaveLength(expectedCount);
});

it.each([
  ['the first section to a new learner', {}, '4.5.1.1'],
  ['a mistake before a new section', { '4.5.1.3': [false] }, '4.5.1.3'],
  ['the section with most mistakes', { '4.5.1.1': [false], '4.5.1.2': [false, false] }, '4.5.1.2'],
  ['a new section before a corrected mistake', { '4.5.1.1': [false, true] }, '4.5.1.2'],
  [
    'an insecure section last',
    { '4.5.1.1': SECURE, '4.5.1.2': [true], '4.5.1.3': SECURE },
    '4.5.1.2',
  ],
  [
    'nothing when all are secure',
    { '4.5.1.1': SECURE, '4.5.1.2': SECURE, '4.5.1.3': SECURE },
    undefined,
  ],
])('suggests %s', (_description, recentResults, expectedSpecRef) => {
  expect(findNextStep(listItems(recentResults))?.section.specRef).toBe(expectedSpecRef);
});
