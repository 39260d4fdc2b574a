import { resolveQuizScope } from '../../../src/helpers/course/resolveQuizScope';
import { content } from '../../support/content';
import { SEPARATE_HIGHER } from '../../support/courseArbitraries';

function resolveScope(scope) {
  return resolveQuizScope(scope, content.getTopic('energy'), SEPARATE_HIGHER);
}

it.each([{ kind: 'topic' }, { kind: 'subtopics', subtopicIds: ['4.5.2', '4.5.1'] }])(
  'resolves %j to a whole-topic quiz',
  scope => {
    expect(resolveScope(scope)).toEqual({
      source: { kind: 'topic', topicId: 'energy' },
      filter: { topicId: 'energy' },
    });
  },
);

it.each([
  [
    { kind: 'subtopics', subtopicIds: ['4.5.2'] },
    'Cells and fuel cells',
    { specRefs: ['4.5.2.1', '4.5.2.2'] },
  ],
  [{ kind: 'subtopics', subtopicIds: [] }, '', { specRefs: [] }],
  [
    { kind: 'section', specRef: '4.5.1.1' },
    content.getTopic('energy').subtopics[0].sections[0].title,
    { specRefs: ['4.5.1.1'] },
  ],
  [{ kind: 'practical', practicalId: 'rp4' }, 'Required practical 4', { practicalId: 'rp4' }],
])('resolves %j to a selection', (scope, title, filter) => {
  expect(resolveScope(scope)).toEqual({
    source: { kind: 'selection', topicId: 'energy', title },
    filter,
  });
});
