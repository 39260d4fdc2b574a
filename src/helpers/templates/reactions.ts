import type { SeededRandom } from '../random/seededRandom';
import type { SubstanceFormula } from './substanceNames';
import { getSpecies, type Species } from './substances';

/** `known` is the substance whose quantity a stem gives, and `target` the one that it asks for. */
export type Reaction = [equationText: string, known: SubstanceFormula, target: SubstanceFormula];

export type ReactionSpecies = { equationText: string; known: Species; target: Species };

/** `known` is a solid reactant and `target` a solid product. Any other reactant can be in excess. */
export const LABORATORY_REACTIONS: Reaction[] = [
  ['2Mg + O₂ → 2MgO', 'Mg', 'MgO'],
  ['4Al + 3O₂ → 2Al₂O₃', 'Al', 'Al₂O₃'],
  ['2Na + Cl₂ → 2NaCl', 'Na', 'NaCl'],
  ['2Fe + 3Cl₂ → 2FeCl₃', 'Fe', 'FeCl₃'],
  ['CuCO₃ → CuO + CO₂', 'CuCO₃', 'CuO'],
  ['ZnCO₃ → ZnO + CO₂', 'ZnCO₃', 'ZnO'],
  ['2NaHCO₃ → Na₂CO₃ + H₂O + CO₂', 'NaHCO₃', 'Na₂CO₃'],
  ['Fe₂O₃ + 2Al → 2Fe + Al₂O₃', 'Fe₂O₃', 'Fe'],
  ['2Al + 3CuSO₄ → Al₂(SO₄)₃ + 3Cu', 'Al', 'Cu'],
  ['Na₂CO₃ + 2HCl → 2NaCl + H₂O + CO₂', 'Na₂CO₃', 'NaCl'],
];

/** `known` is the useful product and `target` a reactant. Each has a waste product too. */
export const EXTRACTIONS: Reaction[] = [
  ['Fe₂O₃ + 3CO → 2Fe + 3CO₂', 'Fe', 'Fe₂O₃'],
  ['2Al₂O₃ → 4Al + 3O₂', 'Al', 'Al₂O₃'],
  ['TiCl₄ + 2Mg → Ti + 2MgCl₂', 'Ti', 'TiCl₄'],
  ['WO₃ + 3H₂ → W + 3H₂O', 'W', 'H₂'],
  ['Cr₂O₃ + 2Al → 2Cr + Al₂O₃', 'Cr', 'Cr₂O₃'],
  ['2PbO + C → 2Pb + CO₂', 'Pb', 'C'],
  ['2CuO + C → 2Cu + CO₂', 'Cu', 'CuO'],
  ['2NaCl → 2Na + Cl₂', 'Na', 'NaCl'],
];

export function pickReaction(random: SeededRandom, reactions: Reaction[]): ReactionSpecies {
  const [equationText, known, target] = random.pickItem(reactions);
  return {
    equationText,
    known: getSpecies(equationText, known),
    target: getSpecies(equationText, target),
  };
}

/** The inputs that select the two substances in a coach. */
export function getSpeciesInputs({ known, target }: ReactionSpecies): Record<string, string> {
  return { knownSpecies: known.formula, targetSpecies: target.formula };
}

export function describeCompleteReaction(
  { equationText, known }: ReactionSpecies,
  quantity: string,
): string[] {
  return [`In this reaction, ${quantity} of ${known.name} reacts completely.`, equationText];
}
