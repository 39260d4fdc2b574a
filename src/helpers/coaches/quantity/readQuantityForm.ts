import type { CoachSetup } from '../../../types/coachSetup';
import type {
  FieldState,
  QuantityCoachId,
  QuantityForm,
  Reaction,
  RouteDefinition,
} from '../../../types/quantityCoach';
import { calculateMolesFromMass } from '../../calculations/moles';
import { removeResidue } from '../../numbers/rounding';
import { readBuretteTable } from './buretteTable';
import { COACH_UNKNOWNS } from './coachUnknowns';
import { describeGasWarning } from './describeGasWarning';
import { FIELDS } from './fields';
import { QUANTITIES } from './quantities';
import { readField } from './readField';
import { findSpecies, readReaction } from './readReaction';
import { findInput } from './setupInputs';

export const TITRE_SOURCE_INPUT = 'titreSource';

function isQuantityCoach(coach: string): coach is QuantityCoachId {
  return coach in COACH_UNKNOWNS;
}

function hasBuretteReadings(setup: CoachSetup): boolean {
  const source = findInput(setup, TITRE_SOURCE_INPUT)?.value;
  return source ? source === 'readings' : !findInput(setup, FIELDS.titre.name);
}

/** Whether a concentration is in g/dm³ where its route works in mol/dm³, or the reverse. */
export function needsFormulaMass({ field, unit }: FieldState): boolean {
  return field.name === FIELDS.concentration.name && unit !== field.quantity.unit;
}

/** Applies the mol/dm³ limit to a concentration in either unit, where there is an Mᵣ to convert with. */
function checkConcentration(
  state: FieldState,
  relativeFormulaMass: number | undefined,
): FieldState {
  const { field, value, unit } = state;
  if (field.name !== FIELDS.concentration.name || value === undefined) {
    return state;
  }
  if (unit === 'g/dm³' && relativeFormulaMass === undefined) {
    return { ...state, isUnlikely: value > QUANTITIES.massConcentration.maxValue };
  }
  const molar = unit === 'g/dm³' ? calculateMolesFromMass(value, relativeFormulaMass ?? 1) : value;
  return { ...state, isUnlikely: removeResidue(molar) > QUANTITIES.concentration.maxValue };
}

function checkGas(state: FieldState): FieldState {
  return state.formula && !state.isKnownGas
    ? { ...state, warning: describeGasWarning(state.formula.formulaText) }
    : state;
}

function readFields(setup: CoachSetup, route: RouteDefinition, reaction?: Reaction): FieldState[] {
  const states = route.fields.map(field => readField(setup, field));
  if (!reaction && states.some(needsFormulaMass)) {
    states.push(readField(setup, FIELDS.relativeFormulaMass));
  }
  if (route.hasTitre && !hasBuretteReadings(setup)) {
    states.push(readField(setup, FIELDS.titre));
  }
  const relativeFormulaMass =
    findSpecies(reaction, 'knownSpecies')?.relativeFormulaMass ??
    states.find(state => state.field === FIELDS.relativeFormulaMass)?.value;
  return states.map(state =>
    route.needsGas ? checkGas(state) : checkConcentration(state, relativeFormulaMass),
  );
}

/** An unknown or route that the coach does not have falls back to its default. */
export function readQuantityForm(setup: CoachSetup): QuantityForm {
  if (!isQuantityCoach(setup.coach)) {
    throw new RangeError(`setup.coach must be a quantity coach, got ${setup.coach}`);
  }
  const unknowns = COACH_UNKNOWNS[setup.coach];
  const unknown = unknowns.find(({ id }) => id === setup.unknown) ?? unknowns[0];
  const route = unknown.routes.find(({ id }) => id === setup.route) ?? unknown.routes[0];
  const reaction = route.speciesQuestions && readReaction(setup, route.speciesQuestions);
  return {
    unknown,
    route,
    reaction,
    fields: readFields(setup, route, reaction),
    buretteTable: route.hasTitre && hasBuretteReadings(setup) ? readBuretteTable(setup) : undefined,
  };
}

/** Whether every field of `form` has a value, and its burette table, if any, has a mean titre. */
export function hasValidNumbers({ fields, buretteTable }: QuantityForm): boolean {
  const hasTitre = !buretteTable || buretteTable.meanTitreCm3 !== undefined;
  return hasTitre && fields.every(({ value }) => value !== undefined);
}

/** Lists every field of `form`, burette readings included. */
export function listFieldStates({ fields, buretteTable }: QuantityForm): FieldState[] {
  return [...fields, ...(buretteTable?.runs ?? []).flatMap(run => [run.initial, run.final])];
}
