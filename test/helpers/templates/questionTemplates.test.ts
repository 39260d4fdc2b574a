import * as v from 'valibot';
import { listStrings } from '../../../scripts/content/contentRule';
import { listEquationErrors } from '../../../scripts/content/equationRules';
import { findFigureErrors } from '../../../scripts/content/figureRules';
import { listMarkingErrors } from '../../../scripts/content/markingRules';
import { findTagMismatches } from '../../../scripts/content/referenceRules';
import { isWithinTolerance } from '../../../src/helpers/numbers/isWithinTolerance';
import { QUESTION_TEMPLATES } from '../../../src/helpers/templates/questionTemplates';
import { FONTS } from '../../../src/theme/typography';
import { questionSchema } from '../../../src/types/questions';
import { content } from '../../support/content';
import { readGlyphWidths } from '../../support/readGlyphWidths';
import { generateQuestions } from './generateQuestions';
import { listCalculations } from './listCalculations';

/** Working is cut off after 5 significant figures, which moves a value by up to 0.01%. */
const WORKING_TOLERANCE_PCT = 0.025;
const GLYPH_WIDTHS = readGlyphWidths(FONTS.regular);

it('has at least 44 templates, of which at least 20 are for Combined Foundation', () => {
  const forEveryone = QUESTION_TEMPLATES.filter(
    ({ tier, course }) => tier === 'both' && course === 'both',
  );

  expect(QUESTION_TEMPLATES.length).toBeGreaterThanOrEqual(44);
  expect(forEveryone.length).toBeGreaterThanOrEqual(20);
});

it('gives each template an id that no other template or bank question has', () => {
  const ids = content.listQuestionSummaries().map(({ id }) => id);

  expect(new Set(ids).size).toBe(ids.length);
});

describe.each(QUESTION_TEMPLATES)('$id', template => {
  const questions = generateQuestions(template);

  it('passes the content rules of a bank question', () => {
    const files = {
      topic: content.getTopic(template.topicId),
      notes: [content.getNote(template.noteId)],
      terms: [],
      figures: {},
      writtenQuestions: [],
      questions,
    };

    expect([
      ...questions.flatMap(question => v.safeParse(questionSchema, question).issues ?? []),
      ...questions.flatMap(listMarkingErrors),
      ...questions.flatMap(listEquationErrors),
      ...findFigureErrors(files, []),
      ...findTagMismatches(files, []),
    ]).toEqual([]);
  });

  it('links to a readable note of its own section', () => {
    expect(content.getNote(template.noteId)).toMatchObject({
      kind: expect.stringMatching(/^(note|practical)$/),
      specRef: template.specRef,
    });
  });

  it('has only glyphs of the bundled font, and no unformatted value', () => {
    const text = listStrings(questions).join(' ').replaceAll('\n', ' ');

    expect([...new Set(text)].filter(character => !(character in GLYPH_WIDTHS))).toEqual([]);
    expect(text).not.toMatch(/undefined|NaN|Infinity|false|object|\d{10}|\de[+-]\d| -\d/);
  });

  it('shows working whose arithmetic is right and ends at the answer', () => {
    for (const { explanation, correct } of questions) {
      const calculations = listCalculations(explanation);
      const tolerancePct = explanation.includes('…') ? WORKING_TOLERANCE_PCT : 1e-6;
      const wrongCalculations = calculations.filter(
        ({ evaluated, shown }) => !isWithinTolerance(evaluated, shown, tolerancePct),
      );

      expect(wrongCalculations).toEqual([]);
      expect(calculations.at(-1).shown / correct).toBeCloseTo(1, 3);
    }
  });

  it('rebuilds the same question from its id', () => {
    expect(content.getQuestion(questions[0].id)).toEqual(questions[0]);
  });

  it('varies its questions and their answers', () => {
    const prompts = questions.map(({ stem, figure }) => JSON.stringify([stem, figure]));

    expect(new Set(prompts).size).toBeGreaterThanOrEqual(10);
    expect(new Set(questions.map(({ correct }) => correct)).size).toBeGreaterThanOrEqual(4);
  });
});
