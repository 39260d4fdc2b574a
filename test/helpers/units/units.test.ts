import { convertUnit } from '../../../src/helpers/units/convertUnit';
import { formatQuantity } from '../../../src/helpers/units/formatQuantity';
import { listUnitChoices } from '../../../src/helpers/units/listUnitChoices';
import { unitSchema } from '../../../src/types/units';

const UNITS = unitSchema.options;

describe('convertUnit', () => {
  it.each([
    [250, 'cm³', 0.25, 'dm³'],
    [1, 'm³', 1000, 'dm³'],
    [1, 'cm³', 1e21, 'nm³'],
    [4.4, 'g', 4400, 'mg'],
    [1.1, 'kg', 1100, 'g'],
    [1, 'tonnes', 1e6, 'g'],
    [1, 'nm', 1e-9, 'm'],
    [25, 'mm', 2.5, 'cm'],
    [1, 'cm²', 1e14, 'nm²'],
    [-1.2, 'kJ', -1200, 'J'],
    [1, 'MJ', 1000, 'kJ'],
    [1.5, 'min', 90, 's'],
    [0.5, 'g/s', 30, 'g/min'],
    [2, 'cm³/s', 120, 'cm³/min'],
    [35, 'mg/dm³', 0.035, 'g/dm³'],
    [0.04, '%', 400, 'ppm'],
  ])('equates %p %s with %p %s', (value, unit, otherValue, otherUnit) => {
    expect(convertUnit(value, unit, otherUnit)).toBe(otherValue);
    expect(convertUnit(otherValue, otherUnit, unit)).toBe(value);
  });

  it.each([
    ['g', 'dm³'],
    ['g/dm³', 'mol/dm³'],
    ['kJ', 'kJ/mol'],
    ['g/s', 'cm³/s'],
    ['cm', 'cm²'],
  ])('does not convert %s to %s', (from, to) => {
    expect(convertUnit(1, from, to)).toBeUndefined();
  });
});

describe('listUnitChoices', () => {
  it.each(UNITS)('offers %s among 4 to 6 units, with another quantity', unit => {
    const choices = listUnitChoices(unit);

    expect(choices).toContain(unit);
    expect([4, 5, 6]).toContain(new Set(choices).size);
    expect(choices.some(choice => convertUnit(1, choice, unit) === undefined)).toBe(true);
  });

  it('never offers a list that belongs to only one expected unit', () => {
    const menus = UNITS.map(unit => listUnitChoices(unit).join());

    expect(menus.filter(menu => menus.indexOf(menu) === menus.lastIndexOf(menu))).toEqual([]);
  });
});

describe('formatQuantity', () => {
  it.each([
    ['4.4', 'g', '4.4\u00A0g'],
    ['80', '%', '80%'],
    ['44', undefined, '44'],
    ['1', 'tonnes', '1\u00A0tonne'],
  ])('joins %s and %s', (valueText, unit, expected) => {
    expect(formatQuantity(valueText, unit)).toBe(expected);
  });
});
