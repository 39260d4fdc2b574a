import { parseSpans } from '../../../src/helpers/notes/inlineMarkup';

it('splits a line into plain text, emphasis and key terms', () => {
  expect(parseSpans('Metals **lose** [[electrons|electron]].')).toEqual([
    { text: 'Metals ', isEmphasised: false },
    { text: 'lose', isEmphasised: true },
    { text: ' ', isEmphasised: false },
    { text: 'electrons', isEmphasised: false, termId: 'electron' },
    { text: '.', isEmphasised: false },
  ]);
});
