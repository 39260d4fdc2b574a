import { getReadableText } from '../../../src/helpers/notes/readableNotes';

describe('getReadableText', () => {
  const body = '## Aim\n\nSee **this**.\n\n```figure\nsome-id\n```\n\n```higher\nUse moles.\n```';

  it('drops markup and figure ids', () => {
    expect(getReadableText(body, { tier: 'higher', course: 'separate' })).toBe(
      'Aim: See this. Use moles.',
    );
  });

  it('drops Higher blocks for Foundation', () => {
    expect(getReadableText(body, { tier: 'foundation', course: 'separate' })).toBe(
      'Aim: See this.',
    );
  });
});
