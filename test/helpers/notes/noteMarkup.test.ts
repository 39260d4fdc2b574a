import { parseSpans, parseWorking } from '../../../src/helpers/notes/noteMarkup';
import { getReadableText } from '../../../src/helpers/notes/readableNotes';

it('splits a line into plain text, emphasis and key terms', () => {
  expect(parseSpans('Metals **lose** [[electrons|electron]].')).toEqual([
    { text: 'Metals ', isEmphasised: false },
    { text: 'lose', isEmphasised: true },
    { text: ' ', isEmphasised: false },
    { text: 'electrons', isEmphasised: false, termId: 'electron' },
    { text: '.', isEmphasised: false },
  ]);
});

it('splits a worked example into its problem, steps and answer', () => {
  expect(parseWorking('Find n.\n1. Convert\n2. Multiply\nAnswer: 0.05 mol')).toEqual({
    introduction: ['Find n.'],
    steps: ['Convert', 'Multiply'],
    conclusion: [],
    answer: '0.05 mol',
  });
});

describe('getReadableText', () => {
  const body = '## Aim\n\nSee **this**.\n\n```figure\nsome-id\n```\n\n```higher\nUse moles.\n```';

  it('drops markup and figure ids', () => {
    expect(getReadableText(body, { tier: 'higher', course: 'separate' })).toBe(
      'Aim See this. Use moles.',
    );
  });

  it('drops Higher blocks for Foundation', () => {
    expect(getReadableText(body, { tier: 'foundation', course: 'separate' })).toBe('Aim See this.');
  });
});
