import { formatCorrectAnswer } from '../../../src/helpers/marking/formatCorrectAnswer';
import { parseQuestionId } from '../../../src/helpers/quiz/questionIds';
import { QUESTION_TEMPLATES } from '../../../src/helpers/templates/questionTemplates';
import { content } from '../../support/content';
import WORKED_EXAMPLES from './workedExamples.json';

/*
 * Each `answer` comes from its `working`, done from the stem and figure without the template's code.
 * Stored attempts rebuild questions from their ids, so a template whose output changes takes a new
 * id and a new example.
 */

function describeFigure(figure) {
  return figure?.rows?.map(row => row.join(': ')).join('; ') ?? figure?.description;
}

it('has a worked example for every template', () => {
  expect(WORKED_EXAMPLES.map(({ id }) => parseQuestionId(id).sourceId).sort()).toEqual(
    QUESTION_TEMPLATES.map(({ id }) => id).sort(),
  );
});

it.each(WORKED_EXAMPLES)('$id has the answer $answer', ({ id, stem, figure, answer }) => {
  const question = content.getQuestion(id);

  expect({
    stem: question.stem,
    figure: describeFigure(question.figure),
    answer: formatCorrectAnswer(question).replace('\u00A0', ' '),
  }).toEqual({ stem, figure, answer });
});
