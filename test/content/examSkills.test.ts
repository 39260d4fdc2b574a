import { findExamSkillErrors } from '../../scripts/content/findExamSkillErrors';
import {
  readExamSkillFiles,
  readTopicFiles,
  readTopics,
} from '../../scripts/content/readContentFiles';
import { parseDefinitions, parseSampleAnswer } from '../../src/helpers/notes/examSkillBlocks';
import { listFencedBlocks } from '../../src/helpers/notes/fencedBlocks';
import { getLevelOfMark } from '../../src/helpers/written/markLevels';

const allFiles = readTopics().map(readTopicFiles);
const skillFiles = readExamSkillFiles();

function listBlockTexts(skillId, blockName) {
  const { body } = skillFiles.examSkills.find(skill => skill.id === skillId);
  return listFencedBlocks(body)
    .filter(block => block.name === blockName)
    .map(block => block.text);
}

function findErrorsInBodies(...bodies) {
  const examSkills = bodies.map(body => ({
    id: 'guide',
    section: 'tips',
    title: 'Title',
    summary: 'Summary',
    body,
  }));
  return findExamSkillErrors({ examSkills, schemaErrors: [] }, allFiles);
}

it('finds no error in the bundled exam skills', () => {
  expect(findExamSkillErrors(skillFiles, allFiles)).toEqual([]);
});

it('defines each of the 27 command words once', () => {
  const names = listBlockTexts('command-words', 'definitions')
    .flatMap(parseDefinitions)
    .map(({ name }) => name);

  expect(names.sort().join(' ')).toBe(
    'Balance Calculate Choose Compare Complete Define Describe Design Determine Draw Estimate Evaluate Explain Give Identify Justify Label Measure Name Plan Plot Predict Show Sketch Suggest Use Write',
  );
});

it('shows one sample answer at each level, with a mark inside that level', () => {
  const samples = listBlockTexts('six-mark-samples', 'sample').map(parseSampleAnswer);

  expect(samples.map(({ level }) => level)).toEqual(['Level 1', 'Level 2', 'Level 3']);
  expect(samples.map(({ mark }) => getLevelOfMark('plan', parseInt(mark, 10)).rank)).toEqual([
    1, 2, 3,
  ]);
});

it('reports a duplicate id', () => {
  expect(findErrorsInBodies('One.', 'Two.')).toEqual([
    'exam skill "guide" is defined more than once',
  ]);
});

it.each([
  ['an unknown term', 'See [[this|no-such-term]].', 'unknown term'],
  ['an unknown figure', '```figure\nno-such-figure\n```', 'unknown figure'],
  ['a missing glyph', 'Well done 🎉', 'the font lacks'],
  ['a URL', 'See www.example.com', 'contains a URL'],
  ['unclosed emphasis', 'A **bold claim', 'unclosed **'],
  ['an unknown block', '```quote\nText\n```', 'malformed fenced block'],
  ['a definition with no name', '```definitions\nJust text\n```', 'malformed definitions'],
  ['a wording block with no reason', '```wording\nWeak\nStrong\n```', 'malformed wording'],
  ['a sample with no level', '```sample\nText\n> Comment\n```', 'malformed sample'],
  ['a passage with no comment', '```sample\nLevel 1: 1 mark\nText\n```', 'malformed sample'],
  ['an unbalanced equation', 'H₂ + O₂ → H₂O', 'is unbalanced in O'],
])('reports %s', (_description, body, expectedMessage) => {
  expect(findErrorsInBodies(body)).toEqual([expect.stringContaining(expectedMessage)]);
});
