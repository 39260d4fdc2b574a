import { formatEquation } from '../../src/helpers/chemistry/formatEquation';
import { parseEquation } from '../../src/helpers/chemistry/parseEquation';
import { analyseEquation } from '../../src/helpers/coaches/balancing/analyseEquation';
import { readEnergySetup } from '../../src/helpers/coaches/energy/energySetup';
import { solveEnergyForm } from '../../src/helpers/coaches/energy/solveEnergyForm';
import { solveQuantitySetup } from '../../src/helpers/coaches/quantity/solveQuantitySetup';
import { QUESTION_TEMPLATES } from '../../src/helpers/templates/questionTemplates';
import { convertUnit } from '../../src/helpers/units/convertUnit';
import { generateQuestions } from '../helpers/templates/generateQuestions';
import { content } from '../support/content';
import { unwrapValue } from '../support/unwrapResult';

const CASES = [
  ...content
    .listQuestionSummaries()
    .filter(({ isTemplate }) => !isTemplate)
    .map(({ id }) => ({ id, questions: [content.getQuestion(id)] })),
  ...QUESTION_TEMPLATES.map(template => ({
    id: template.id,
    questions: generateQuestions(template),
  })),
].filter(({ questions }) => questions[0].coachSetup);

function listCases(...coaches) {
  return CASES.filter(({ questions }) => coaches.includes(questions[0].coachSetup.coach));
}

it.each(listCases('moles', 'concentration', 'gasVolume'))(
  '$id: the quantity coach computes the question’s answer',
  ({ questions }) => {
    for (const { coachSetup, correct, unit } of questions) {
      const { result } = solveQuantitySetup(coachSetup);
      const value =
        result.unit === unit ? result.value : convertUnit(result.value, result.unit, unit);

      expect(value / correct).toBeCloseTo(1, 5);
    }
  },
);

it.each(listCases('energy'))(
  '$id: the Energy coach computes the question’s answer',
  ({ questions }) => {
    for (const { coachSetup, correct, unit } of questions) {
      const { energyChange, energies, unknownBond } = unwrapValue(
        solveEnergyForm(readEnergySetup(coachSetup)),
      );

      expect([unknownBond ? energies[unknownBond] : energyChange, 'kJ/mol']).toEqual([
        correct,
        unit,
      ]);
    }
  },
);

it.each(listCases('balancing'))(
  '$id: the Balancing coach reaches the question’s coefficient or equation',
  ({ questions }) => {
    for (const { coachSetup, type, stem, correct, explanation } of questions) {
      const equation = unwrapValue(parseEquation(coachSetup.equationText));
      const { kind, solution } = analyseEquation(equation);

      expect(kind).toBe('solvable');
      if (type === 'numeric') {
        expect(solution).toContain(correct);
      } else {
        const terms = formatEquation(equation, solution).split(' ');
        const words = [stem, correct, explanation].join(' ').split(/[\s.,]/);
        expect(words).toEqual(expect.arrayContaining(terms));
      }
    }
  },
);
