import type { ElementSymbol } from '../../types/elements';
import { getElement } from '../chemistry/elements';
import { formatFormula } from '../chemistry/formatFormula';
import { sumValues } from '../figures/geometry';
import { formatSignificantFigures } from '../numbers/formatSignificantFigures';
import { formatCount } from '../text/formatCount';
import { createTable } from './createTable';
import { defineTemplate } from './defineTemplate';
import { ISOTOPE_ABUNDANCES } from './isotopeAbundances';
import { formatWorking, pickMultiple, type Range } from './measurements';

const METRES_PER_NM = 1e-9;

const IONS: [ElementSymbol, charge: number][] = [
  ['Li', 1],
  ['N', -3],
  ['O', -2],
  ['F', -1],
  ['Na', 1],
  ['Mg', 2],
  ['Al', 3],
  ['S', -2],
  ['Cl', -1],
  ['K', 1],
  ['Ca', 2],
  ['Fe', 2],
  ['Fe', 3],
  ['Cu', 2],
  ['Zn', 2],
  ['Br', -1],
  ['Ba', 2],
];

const METAL_LAYERS: { layer: string; metal: string; radiusNm: number; rangeNm: Range }[] = [
  { layer: 'A sheet of gold leaf', metal: 'gold', radiusNm: 0.144, rangeNm: [100, 250] },
  { layer: 'A sheet of silver leaf', metal: 'silver', radiusNm: 0.144, rangeNm: [200, 500] },
  { layer: 'The chromium on a tap', metal: 'chromium', radiusNm: 0.128, rangeNm: [250, 800] },
  { layer: 'The tin on a food can', metal: 'tin', radiusNm: 0.14, rangeNm: [400, 950] },
];

export const ATOM_TEMPLATES = [
  defineTemplate({
    id: 'neutron-count',
    specRef: '4.1.1.5',
    noteId: 'counting-particles-in-atoms-and-ions',
    difficulty: 1,
    createDraft(random) {
      const { symbol, isotopes } = random.pickItem(ISOTOPE_ABUNDANCES);
      const [massNumber] = random.pickItem(isotopes);
      const { name, atomicNumber } = getElement(symbol);
      const neutronCount = massNumber - atomicNumber;
      return {
        context: [
          `An atom of ${name} has an atomic number of ${atomicNumber} and a mass number of ${massNumber}.`,
        ],
        task: 'Calculate the number of neutrons in this atom.',
        correct: neutronCount,
        tolerancePct: 0,
        steps: [
          'The mass number counts protons and neutrons. The atomic number counts only protons.',
          `Neutrons = ${massNumber} − ${atomicNumber} = ${neutronCount}`,
        ],
        errors: [
          [atomicNumber, 'That is the number of protons. Subtract it from the mass number.'],
          [massNumber, 'The mass number counts the protons too. Subtract the atomic number.'],
          [massNumber + atomicNumber, 'You added. Neutrons = mass number − atomic number.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'ion-electron-count',
    specRef: '4.1.1.5',
    noteId: 'counting-particles-in-atoms-and-ions',
    difficulty: 2,
    createDraft(random) {
      const [symbol, charge] = random.pickItem(IONS);
      const { name, atomicNumber } = getElement(symbol);
      const ion = formatFormula({
        parts: [{ kind: 'element', symbol, count: 1 }],
        atomCounts: { [symbol]: 1 },
        charge,
      });
      const [sign, verb, operator] =
        charge > 0 ? ['positive', 'lost', '−'] : ['negative', 'gained', '+'];
      const chargeMagnitude = Math.abs(charge);
      return {
        context: [`The atomic number of ${name} is ${atomicNumber}.`],
        task: `Calculate the number of electrons in one ${ion} ion.`,
        correct: atomicNumber - charge,
        tolerancePct: 0,
        steps: [
          `The atom has ${atomicNumber} protons, so it has ${atomicNumber} electrons.`,
          `The ion is ${sign}, so the atom has ${verb} ${formatCount(chargeMagnitude, 'electron')}.`,
          `Electrons = ${atomicNumber} ${operator} ${chargeMagnitude} = ${atomicNumber - charge}`,
        ],
        errors: [
          [atomicNumber + charge, `Electrons are negative, so a ${sign} ion has ${verb} them.`],
          [atomicNumber, 'That is the number in the atom. The charge shows that it has changed.'],
          [chargeMagnitude, `That is the number ${verb}. Find how many the ion has in total.`],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'atoms-across-layer',
    specRef: '4.1.1.5',
    noteId: 'size-of-atoms',
    difficulty: 3,
    createDraft(random) {
      const { layer, metal, radiusNm, rangeNm } = random.pickItem(METAL_LAYERS);
      const thicknessNm = pickMultiple(random, rangeNm, 10);
      const thicknessText = formatSignificantFigures(thicknessNm * METRES_PER_NM, 2);
      const diameterNm = 2 * radiusNm;
      const atomCount = thicknessNm / diameterNm;
      return {
        context: [
          `${layer} is ${thicknessText} m thick. A ${metal} atom has a radius of ${radiusNm} nm.`,
        ],
        task: 'Calculate how many atoms, touching in a straight line, would span this thickness.',
        constants: '1 nm = 1 × 10⁻⁹ m',
        correct: atomCount,
        significantFigures: 2,
        steps: [
          `Thickness = (${thicknessText}) ÷ (1 × 10⁻⁹) = ${thicknessNm} nm`,
          `Diameter of one atom = 2 × ${radiusNm} = ${diameterNm} nm`,
          `Number of atoms = ${thicknessNm} ÷ ${diameterNm} = ${formatWorking(atomCount)}`,
        ],
        errors: [
          [atomCount * 2, 'You divided by the radius. Each atom takes up its whole diameter.'],
          [atomCount * METRES_PER_NM, 'Put both lengths in the same unit before you divide.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'relative-atomic-mass',
    specRef: '4.1.1.6',
    noteId: 'relative-atomic-mass-from-isotopes',
    difficulty: 2,
    createDraft(random) {
      const { symbol, isotopes } = random.pickItem(ISOTOPE_ABUNDANCES);
      const { name } = getElement(symbol);
      const rows = isotopes.map(([massNumber, pct]) => [String(massNumber), pct.toFixed(1)]);
      const total = sumValues(isotopes.map(([massNumber, pct]) => massNumber * pct));
      const totalText = total.toFixed(1);
      const products = rows.map(row => `(${row.join(' × ')})`);
      return {
        context: [`The table shows the isotopes in a sample of ${name}.`],
        task: `Calculate the relative atomic mass of this ${name}.`,
        figure: createTable(
          `The mass number and abundance of each isotope of ${name}.`,
          ['Mass number', 'Abundance (%)'],
          rows,
        ),
        correct: total / 100,
        decimalPlaces: 1,
        tolerancePct: 0,
        steps: [
          `Total mass of 100 atoms = ${products.join(' + ')} = ${totalText}`,
          `Aᵣ = ${totalText} ÷ 100 = ${formatWorking(total / 100)}`,
        ],
        errors: [
          [
            sumValues(isotopes.map(([massNumber]) => massNumber)) / isotopes.length,
            'That treats the isotopes as equally common. Multiply each mass number by its abundance.',
          ],
          [total, 'That is the total for 100 atoms. Divide it by 100.'],
          [total / isotopes.length, 'Divide the total by 100, not by the number of isotopes.'],
        ],
      };
    },
  }),
];
