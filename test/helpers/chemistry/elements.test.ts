import { getElement, listElements } from '../../../src/helpers/chemistry/elements';

const elements = listElements();

describe('the elements', () => {
  it('are numbered from 1 to 118', () => {
    expect(elements.map(element => element.atomicNumber)).toEqual(
      Array.from({ length: 118 }, (_value, index) => index + 1),
    );
  });

  it('fill 90 distinct cells of the table, each with one printed mass', () => {
    const printed = elements.filter(element => element.column !== undefined);

    expect(new Set(printed.map(({ period, column }) => `${period} ${column}`)).size).toBe(90);
    expect(elements.filter(element => element.relativeAtomicMass ?? element.massNumber)).toEqual(
      printed,
    );
  });

  it('have whole-number masses, except chlorine and copper', () => {
    const fractional = elements.filter(
      ({ relativeAtomicMass = 0 }) => relativeAtomicMass % 1 !== 0,
    );

    expect(fractional.map(element => element.symbol)).toEqual(['Cl', 'Cu']);
  });

  it.each([
    [1, 'Li Na K Rb Cs Fr'],
    [2, 'Be Mg Ca Sr Ba Ra'],
    [3, 'B Al Ga In Tl Nh'],
    [4, 'C Si Ge Sn Pb Fl'],
    [7, 'F Cl Br I At Ts'],
    [0, 'He Ne Ar Kr Xe Rn Og'],
  ])('of Group %i are %s', (group, expected) => {
    const members = elements.filter(element => element.group === group);

    expect(members.map(element => element.symbol).join(' ')).toBe(expected);
  });

  it.each([
    ['H', 1, 1],
    ['Sc', 4, 3],
    ['Fe', 4, 8],
    ['La', 6, 3],
    ['Lu', 6, undefined],
    ['Hf', 6, 4],
    ['U', 7, undefined],
    ['Cn', 7, 12],
  ])('include %s in period %i and column %p, with no group', (symbol, period, column) => {
    expect(getElement(symbol)).toMatchObject({ period, column, group: undefined });
  });
});
