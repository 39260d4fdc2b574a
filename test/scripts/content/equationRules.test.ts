import {
  findUnbalancedEquations,
  listEquationErrors,
} from '../../../scripts/content/equationRules';
import { listSymbolEquations } from '../../../scripts/content/listSymbolEquations';

describe('listSymbolEquations', () => {
  it.each([
    ['The equation is 2Mg + O₂ → 2MgO. It is balanced.', ['2Mg + O₂ → 2MgO']],
    ['**Balance N₂ + H₂ ⇌ NH₃**', ['N₂ + H₂ ⇌ NH₃']],
    ['It decomposes (CaCO₃(s) → CaO(s) + CO₂(g)).', ['CaCO₃(s) → CaO(s) + CO₂(g)']],
    ['1. (NH₄)₂CO₃ → 2NH₃ + H₂O + CO₂', ['(NH₄)₂CO₃ → 2NH₃ + H₂O + CO₂']],
    ['Na⁺ + e⁻ → Na, and 2Cl⁻ → Cl₂ + 2e⁻', ['Na⁺ + e⁻ → Na', '2Cl⁻ → Cl₂ + 2e⁻']],
    ['```equation\n3O₂ → 2O₃\n```', ['3O₂ → 2O₃']],
  ])('extracts the equations of %j', (text, expected) => {
    expect(listSymbolEquations(text)).toEqual(expected);
  });

  it.each([
    'magnesium + oxygen → magnesium oxide',
    'Tin + Oxygen → Tin oxide',
    'acid + CuO → CuSO₄ + H₂O',
    'nC₂H₄ → (C₂H₄)ₙ',
    'n C₂H₄ + H₂ → C₂H₆',
    'CₙH₂ₙ + H₂ → CₙH₂ₙ₊₂',
    '__ H₂ + O₂ → 2H₂O',
    '2H₂ + O₂ → __H₂O',
    'C₃H₈ + xO₂ → 3CO₂ + 4H₂O',
    'C₁₀H₂₂ → C₈H₁₈ + ?',
    'C₁₀H₂₂ → C₈H₁₈ + Y',
    'A + B ⇌ C + D',
    '2M + Cl₂ → 2MCl',
    'Iron is oxidised (Fe²⁺ → Fe³⁺).',
    '2,8,1 → 2,8',
  ])('finds no equation in %j', text => {
    expect(listSymbolEquations(text)).toEqual([]);
  });
});

describe('listEquationErrors', () => {
  it.each([
    ['Mg + O₂ → MgO', 'is unbalanced in O'],
    ['Al³⁺ + 2e⁻ → Al', 'is unbalanced in charge'],
    ['2Na + Cl₂ → 2NaCL', 'does not parse'],
  ])('reports that %s %s', (stem, expected) => {
    expect(listEquationErrors({ id: 'q1', stem })).toEqual([
      expect.stringContaining(`q1: "${stem}" ${expected}`),
    ]);
  });

  it('exempts only the equations that are listed', () => {
    const question = {
      id: 'q1',
      options: ['2Na + O₂ → Na₂O', '2Na + O₂ → 2Na₂O', '4Na + O₂ → 2Na₂O'],
      unbalancedEquations: ['2Na + O₂ → Na₂O'],
    };

    expect(listEquationErrors(question)).toEqual(['q1: "2Na + O₂ → 2Na₂O" is unbalanced in Na']);
  });
});

describe('findUnbalancedEquations', () => {
  it('reaches text nested in a figure', () => {
    const figures = { table: { rows: [['Burning', 'C + O₂ → CO']] } };
    const files = {
      topic: { id: 'energy' },
      notes: [],
      terms: [],
      questions: [],
      writtenQuestions: [],
      figures,
    };

    expect(findUnbalancedEquations(files, [files])).toEqual([
      'table: "C + O₂ → CO" is unbalanced in O',
    ]);
  });
});
