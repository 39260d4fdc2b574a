import type { Equation, Formula } from '../../../types/chemistry';
import type { CoachSetup } from '../../../types/coachSetup';
import type {
  Reaction,
  Species,
  SpeciesQuestion,
  SpeciesRole,
  SpeciesSelection,
} from '../../../types/quantityCoach';
import type { Result } from '../../../types/result';
import { calculateRelativeFormulaMass } from '../../chemistry/calculateRelativeFormulaMass';
import { describeBalancingError } from '../../chemistry/describeBalancingError';
import { describeMissingAtomicMass } from '../../chemistry/describeMissingAtomicMass';
import { formatEquation } from '../../chemistry/formatEquation';
import { formatFormula } from '../../chemistry/formatFormula';
import { formatRelativeFormulaMassSum } from '../../chemistry/formatRelativeFormulaMassSum';
import { isKnownGas } from '../../chemistry/isKnownGas';
import { listSpecies } from '../../chemistry/listSpecies';
import { parseEquation } from '../../chemistry/parseEquation';
import { parseFormula } from '../../chemistry/parseFormula';
import { solveCoefficients } from '../../chemistry/solveCoefficients';
import { tallyEquation } from '../../chemistry/tallyEquation';
import { findInput } from './setupInputs';

function formatWithoutState(formula: Formula): string {
  return formatFormula({ ...formula, state: undefined });
}

function findImbalance(equation: Equation): Reaction | undefined {
  const row = tallyEquation(equation).find(tally => tally.reactantTotal !== tally.productTotal);
  if (!row) {
    return undefined;
  }
  const solution = solveCoefficients(equation);
  if (!solution.ok && solution.error.kind !== 'severalSolutions') {
    return { status: 'unbalanced', message: describeBalancingError(solution.error) };
  }
  const subject = row.quantity === 'charge' ? 'The charge' : `The count of ${row.quantity}`;
  return {
    status: 'unbalanced',
    message: `${subject} is ${row.reactantTotal} on the left and ${row.productTotal} on the right. The mole ratio is only right once the equation balances.`,
    balancedText: solution.ok ? formatEquation(equation, solution.value) : undefined,
  };
}

/** Lists every species but electrons. The error is a message for the learner. */
function readSpecies(equation: Equation): Result<Species[], string> {
  const species: Species[] = [];
  for (const [index, formula] of listSpecies(equation).entries()) {
    const formulaText = formatWithoutState(formula);
    const mass = calculateRelativeFormulaMass(formula);
    const massSum = formatRelativeFormulaMassSum(formula);
    if (!mass.ok && mass.error.kind !== 'electron') {
      return { ok: false, error: describeMissingAtomicMass(mass.error) };
    }
    if (species.some(other => other.formulaText === formulaText)) {
      return { ok: false, error: `${formulaText} appears twice. Write each substance once.` };
    }
    if (mass.ok && massSum.ok) {
      species.push({
        formulaText,
        side: index < equation.reactants.length ? 'reactants' : 'products',
        coefficient: equation.coefficients[index] ?? 1,
        relativeFormulaMass: mass.value,
        massSum: massSum.value,
        isKnownGas: isKnownGas(formula),
      });
    }
  }
  return { ok: true, value: species };
}

function listCandidates(
  { role, side }: SpeciesQuestion,
  species: Species[],
  earlierSelections: SpeciesSelection[],
): Species[] {
  const selected = earlierSelections.flatMap(selection => selection.species ?? []);
  return role === 'buretteSpecies'
    ? selected
    : species.filter(
        candidate => !selected.includes(candidate) && (!side || candidate.side === side),
      );
}

/** The learner picks each species, unless there is one candidate or a conventional choice. */
function selectSpecies(
  setup: CoachSetup,
  { role }: SpeciesQuestion,
  candidates: Species[],
): Species | undefined {
  const formula = parseFormula(findInput(setup, role)?.value ?? '');
  const formulaText = formula.ok ? formatWithoutState(formula.value) : undefined;
  const hasDefault =
    candidates.length === 1 || role === 'firstSpecies' || role === 'buretteSpecies';
  return (
    candidates.find(candidate => candidate.formulaText === formulaText) ??
    (hasDefault ? candidates[0] : undefined)
  );
}

/** Reads the setup's equation. Only a balanced one offers species, and so a mole ratio. */
export function readReaction(setup: CoachSetup, questions: SpeciesQuestion[]): Reaction {
  const equation = parseEquation(setup.equationText ?? '');
  if (!equation.ok) {
    return { status: 'unreadable' };
  }
  const imbalance = findImbalance(equation.value);
  if (imbalance) {
    return imbalance;
  }
  const species = readSpecies(equation.value);
  if (!species.ok) {
    return { status: 'unusable', message: species.error };
  }
  const selections: SpeciesSelection[] = [];
  for (const question of questions) {
    const candidates = listCandidates(question, species.value, selections);
    if (candidates.length === 0) {
      return {
        status: 'unusable',
        message: 'This method needs an equation with two reactants and a product.',
      };
    }
    const selected = selectSpecies(setup, question, candidates);
    const isImplied = candidates.length === (question.role === 'firstSpecies' ? 2 : 1);
    selections.push({ ...question, candidates, species: selected, isImplied });
    if (!selected) {
      break;
    }
  }
  return { status: 'balanced', selections };
}

export function findSpecies(
  reaction: Reaction | undefined,
  role: SpeciesRole | undefined,
): Species | undefined {
  return reaction?.status === 'balanced'
    ? reaction.selections.find(selection => selection.role === role)?.species
    : undefined;
}
