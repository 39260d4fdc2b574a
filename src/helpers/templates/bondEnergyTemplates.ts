import type { BondCount, BondEnergies, BondReaction } from '../../types/energy';
import {
  calculateEnergyChange,
  calculateUnknownBondEnergy,
  countNetBroken,
  sumBondEnergies,
} from '../coaches/energy/bondCalculations';
import { DEFAULT_BOND_ENERGIES } from '../coaches/energy/defaultBondEnergies';
import { getCountName, getEnergyName } from '../coaches/energy/energyForm';
import { formatEnergyChange } from '../coaches/energy/formatEnergy';
import { PRESET_REACTIONS } from '../coaches/energy/presetReactions';
import { formatExactNumber } from '../numbers/formatExactNumber';
import type { SeededRandom } from '../random/seededRandom';
import { createDisplayedEquation } from './createDisplayedEquation';
import { defineTemplate } from './defineTemplate';
import { listCoachInputs } from './listCoachInputs';

/** Data books differ slightly, so each question prints the values that it uses. */
const ALTERNATIVE_ENERGIES: BondEnergies = {
  'C–H': 412,
  'C–C': 348,
  'C=C': 612,
  'C–O': 360,
  'C=O': 803,
  'O–H': 463,
  'O=O': 496,
  'N≡N': 944,
  'N–H': 388,
  'Cl–Cl': 242,
  'H–Cl': 431,
  'C–Cl': 339,
  'C–Br': 290,
};

function pickEnergies(random: SeededRandom): BondEnergies {
  return { ...DEFAULT_BOND_ENERGIES, ...random.pickItem([{}, ALTERNATIVE_ENERGIES]) };
}

function listBonds({ broken, made }: BondReaction): string[] {
  return [...new Set([...broken, ...made].map(({ bond }) => bond))];
}

function describeEnergies(bonds: string[], energies: BondEnergies): string {
  return `Bond energies in kJ/mol: ${bonds.map(bond => `${bond} ${energies[bond]}`).join(', ')}.`;
}

function formatBondSum(counts: BondCount[], energies: BondEnergies): string {
  const terms = counts.map(({ bond, count }) => `(${count} × ${energies[bond]})`);
  return `${terms.join(' + ')} = ${sumBondEnergies(counts, energies)}`;
}

function getBondInputs(
  { broken, made }: BondReaction,
  givenBonds: string[],
  energies: BondEnergies,
): Record<string, string> {
  return Object.fromEntries([
    ...broken.map(({ bond, count }) => [getCountName(bond, 'broken'), String(count)]),
    ...made.map(({ bond, count }) => [getCountName(bond, 'made'), String(count)]),
    ...givenBonds.map(bond => [getEnergyName(bond), `${energies[bond]} kJ/mol`]),
  ]);
}

export const BOND_ENERGY_TEMPLATES = [
  defineTemplate({
    id: 'bond-energy-change',
    specRef: '4.5.1.3',
    noteId: 'calculating-with-bond-energies',
    tier: 'higher',
    difficulty: 2,
    createDraft(random) {
      const reaction = random.pickItem(PRESET_REACTIONS);
      const { equationText, broken, made } = reaction;
      const energies = pickEnergies(random);
      const bonds = listBonds(reaction);
      const brokenTotal = sumBondEnergies(broken, energies);
      const madeTotal = sumBondEnergies(made, energies);
      const change = calculateEnergyChange(reaction, energies);
      const setCountsToOne = (counts: BondCount[]): BondCount[] =>
        counts.map(({ bond }) => ({ bond, count: 1 }));
      return {
        context: ['The diagram shows the bonds in this reaction.', equationText],
        task: 'Calculate the overall energy change for the equation, including its sign.',
        constants: describeEnergies(bonds, energies),
        figure: createDisplayedEquation(reaction),
        correct: change,
        unit: 'kJ/mol',
        tolerancePct: 0,
        steps: [
          `Bonds broken = ${formatBondSum(broken, energies)}`,
          `Bonds made = ${formatBondSum(made, energies)}`,
          `Broken − made = ${brokenTotal} − ${madeTotal} = ${formatEnergyChange(change)} kJ/mol`,
        ],
        errors: [
          [-change, 'Check the sign. The energy change is bonds broken − bonds made.'],
          [
            brokenTotal + madeTotal,
            'You added the totals. Making bonds releases energy, so subtract it.',
          ],
          [
            calculateEnergyChange(
              { broken: setCountsToOne(broken), made: setCountsToOne(made) },
              energies,
            ),
            'You counted each kind of bond once. Count every bond in every molecule.',
          ],
          [brokenTotal, 'That is the energy to break the bonds. Subtract the bonds made.'],
        ],
        coachSetup: {
          coach: 'energy',
          unknown: 'energyChange',
          route: 'bondEnergies',
          equationText,
          inputs: listCoachInputs(getBondInputs(reaction, bonds, energies)),
        },
      };
    },
  }),
  defineTemplate({
    id: 'unknown-bond-energy',
    specRef: '4.5.1.3',
    noteId: 'finding-an-unknown-bond-energy',
    tier: 'higher',
    difficulty: 3,
    createDraft(random) {
      const reaction = random.pickItem(PRESET_REACTIONS);
      const { equationText, broken, made } = reaction;
      const energies = pickEnergies(random);
      const bond = random.pickItem(listBonds(reaction));
      const knownBroken = broken.filter(row => row.bond !== bond);
      const knownMade = made.filter(row => row.bond !== bond);
      const isBroken = knownBroken.length < broken.length;
      if (isBroken && knownMade.length < made.length) {
        return undefined;
      }
      const givenBonds = listBonds(reaction).filter(other => other !== bond);
      const change = calculateEnergyChange(reaction, energies);
      const energy = calculateUnknownBondEnergy(reaction, energies, bond, change);
      const count = Math.abs(countNetBroken(reaction, bond));
      const [side, otherSide] = isBroken ? ['broken', 'made'] : ['made', 'broken'];
      const [sameSideRows, otherSideRows] = isBroken ? [knownBroken, made] : [knownMade, broken];
      const otherTotal = sumBondEnergies(otherSideRows, energies);
      const knownTotal = sumBondEnergies(sameSideRows, energies);
      const sideTotal = knownTotal + count * energy;
      const changeText = change < 0 ? `(${formatExactNumber(change)})` : String(change);
      return {
        context: [
          `The overall energy change for this equation is ${formatEnergyChange(change)} kJ/mol.`,
          equationText,
        ],
        task: `Calculate the ${bond} bond energy.`,
        constants: describeEnergies(givenBonds, energies),
        figure: createDisplayedEquation(reaction),
        correct: energy,
        unit: 'kJ/mol',
        tolerancePct: 0,
        steps: [
          `Bonds ${otherSide} = ${formatBondSum(otherSideRows, energies)}`,
          `Change = broken − made, so bonds ${side} = ${otherTotal} ${isBroken ? '+' : '−'} ${changeText} = ${sideTotal}`,
          knownTotal > 0 && `Known bonds ${side} = ${formatBondSum(sameSideRows, energies)}`,
          knownTotal > 0 &&
            `That leaves ${sideTotal} − ${knownTotal} = ${count * energy} for ${bond}.`,
          count > 1 &&
            `There are ${count} of these bonds: ${count * energy} ÷ ${count} = ${energy} kJ/mol`,
        ].filter(step => step !== false),
        errors: [
          count > 1 && [
            count * energy,
            `That is the total for ${count} bonds. Divide by ${count}.`,
          ],
          [
            calculateUnknownBondEnergy(reaction, energies, bond, -change),
            'Check the sign of the energy change. It equals bonds broken − bonds made.',
          ],
          knownTotal > 0 && [sideTotal / count, `Subtract the other bonds that are ${side} first.`],
        ],
        coachSetup: {
          coach: 'energy',
          unknown: 'bondEnergy',
          route: 'bondEnergies',
          equationText,
          inputs: listCoachInputs({
            ...getBondInputs(reaction, givenBonds, energies),
            unknownBond: bond,
            energyChange: `${formatExactNumber(change)} kJ/mol`,
          }),
        },
      };
    },
  }),
];
