import { findCoverageGaps } from '../../../scripts/content/coverageRules';
import { findNearDuplicateStems, findOptionErrors } from '../../../scripts/content/questionRules';
import { readTopicFiles, readTopics } from '../../../scripts/content/readContentFiles';
import {
  findBrokenReferences,
  findDuplicateIds,
  findTagMismatches,
} from '../../../scripts/content/referenceRules';
import { findMarkupErrors, findMissingGlyphs, findUrls } from '../../../scripts/content/textRules';

const [validFiles, ...otherFiles] = readTopics().map(readTopicFiles);
const [note] = validFiles.notes;
const question = validFiles.questions.find(({ type }) => type === 'mcq');

function addNote(body) {
  return { notes: [...validFiles.notes, { ...note, id: 'added', body }] };
}

function addQuestion(changes) {
  return { questions: [...validFiles.questions, { ...question, id: 'added', ...changes }] };
}

it.each([
  [
    'a section with no note',
    findCoverageGaps,
    { notes: validFiles.notes.filter(({ specRef }) => specRef !== '4.1.1.7') },
    /4\.1\.1\.7 has no note/,
  ],
  ['a duplicate id', findDuplicateIds, { notes: [...validFiles.notes, note] }, /more than once/],
  ['an unknown term', findBrokenReferences, addNote('[[phlogiston|phlogiston]]'), /unknown term/],
  ['an unknown figure', findBrokenReferences, addNote('```figure\nmissing\n```'), /unknown figure/],
  ['an unknown note', findBrokenReferences, addQuestion({ noteId: 'missing' }), /unknown noteId/],
  [
    'a question for everyone in a separate-only section',
    findTagMismatches,
    addQuestion({ specRef: '4.1.3.1' }),
    /wider/,
  ],
  ['a character that the font lacks', findMissingGlyphs, addNote('水'), /lacks "水"/],
  ['a URL', findUrls, addNote('See https://example.com'), /URL/],
  ['unclosed emphasis', findMarkupErrors, addNote('**bold'), /unclosed/],
  [
    'a repeated option',
    findOptionErrors,
    addQuestion({ options: ['a', 'a', 'b', 'c'] }),
    /not distinct/,
  ],
  [
    'a wrong option without feedback',
    findOptionErrors,
    addQuestion({ distractorFeedback: {} }),
    /do not match/,
  ],
  ['a repeated stem', findNearDuplicateStems, addQuestion({}), /near-duplicate/],
])('reports %s', (_fault, findViolations, changes, expectedMessage) => {
  const files = { ...validFiles, ...changes };

  expect(findViolations(files, [files, ...otherFiles])).toContainEqual(
    expect.stringMatching(expectedMessage),
  );
});
