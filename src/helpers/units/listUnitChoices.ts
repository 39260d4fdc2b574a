import type { Unit } from '../../types/units';

type UnitMenu = { expectedUnits: Unit[]; choices: Unit[] };

/** Several expected units share each menu, so neither its content nor its order is a clue. */
const UNIT_MENUS: UnitMenu[] = [
  {
    expectedUnits: ['mg', 'g', 'kg', 'tonnes'],
    choices: ['mg', 'g', 'kg', 'tonnes', 'dm³', 'mol'],
  },
  {
    expectedUnits: ['cm³', 'dm³', 'm³', 'mol'],
    choices: ['g', 'cm³', 'dm³', 'm³', 'mol', 'mol/dm³'],
  },
  {
    expectedUnits: ['mol/dm³', 'mg/dm³', 'g/dm³'],
    choices: ['g', 'dm³', 'mol', 'mol/dm³', 'mg/dm³', 'g/dm³'],
  },
  { expectedUnits: ['nm', 'mm', 'cm', 'm'], choices: ['nm', 'mm', 'cm', 'm', 'nm²', 'cm³'] },
  { expectedUnits: ['nm²', 'cm²', 'nm³'], choices: ['nm', 'nm²', 'nm³', 'cm', 'cm²', 'cm³'] },
  {
    expectedUnits: ['J', 'kJ', 'MJ', 'kJ/mol', 'kJ/g', '°C'],
    choices: ['J', 'kJ', 'MJ', 'kJ/mol', 'kJ/g', '°C'],
  },
  { expectedUnits: ['s', 'min'], choices: ['g', 'cm³', 's', 'min', 'g/s', 'cm³/s'] },
  {
    expectedUnits: ['g/s', 'g/min', 'cm³/s', 'cm³/min', 'mol/s'],
    choices: ['s', 'g/s', 'g/min', 'cm³/s', 'cm³/min', 'mol/s'],
  },
  { expectedUnits: ['%', 'ppm'], choices: ['g', 'cm³', 'mol', '%', 'ppm'] },
  { expectedUnits: ['V', 'atm'], choices: ['J', 'kJ', '°C', 'V', 'atm'] },
];

/** Lists the dropdown's units for a question whose answer is in `unit`. */
export function listUnitChoices(unit: Unit): Unit[] {
  const menu = UNIT_MENUS.find(({ expectedUnits }) => expectedUnits.includes(unit));
  if (!menu) {
    throw new RangeError(`unit has no menu: ${unit}`);
  }
  return menu.choices;
}
