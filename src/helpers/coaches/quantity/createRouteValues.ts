import type {
  Derivation,
  FieldDefinition,
  QuantityForm,
  RouteValues,
  Species,
  SpeciesRole,
} from '../../../types/quantityCoach';
import { applyRelationship } from './applyRelationship';
import { deriveMeanTitre } from './buretteTable';
import { convertDerivation, createGivenValue, deriveFormulaMass } from './derivations';
import { FIELDS } from './fields';
import { deriveSpeciesMass } from './reactionDerivations';
import { needsFormulaMass } from './readQuantityForm';
import { findSpecies } from './readReaction';
import { RELATIONSHIPS } from './relationships';

/** `form` must be complete. Each value comes with the steps that convert it. */
export function createRouteValues({ fields, reaction, buretteTable }: QuantityForm): RouteValues {
  function getSpecies(role: SpeciesRole): Species {
    const species = findSpecies(reaction, role);
    if (!species) {
      throw new Error(`form has no species for role ${role}`);
    }
    return species;
  }

  function convertConcentration(given: Derivation, field: FieldDefinition): Derivation {
    const relationship =
      field.quantity.unit === 'g/dm³'
        ? RELATIONSHIPS.massConcentrationFromConcentration
        : RELATIONSHIPS.concentrationFromMassConcentration;
    const formulaMass = field.speciesRole
      ? deriveSpeciesMass(getSpecies(field.speciesRole))
      : getQuantity(FIELDS.relativeFormulaMass);
    const title = `Convert the concentration to ${field.quantity.unit}`;
    const converted = applyRelationship(title, relationship, [given, formulaMass]);
    const omission = { value: given.value, feedback: `${title} first, using Mᵣ.` };
    return { ...converted, anticipatedErrors: [omission, ...converted.anticipatedErrors] };
  }

  function getQuantity(field: FieldDefinition): Derivation {
    const state = fields.find(candidate => candidate.field === field);
    if (state?.value === undefined) {
      throw new Error(`form has no value for field ${field.name}`);
    }
    if (state.formula) {
      return deriveFormulaMass(state.value, state.formula);
    }
    const given = createGivenValue(state.value);
    if (needsFormulaMass(state)) {
      return convertConcentration(given, field);
    }
    const formulaText = findSpecies(reaction, field.speciesRole)?.formulaText;
    const name =
      field.label.replace(/,.*/, '').toLowerCase() + (formulaText ? ` of ${formulaText}` : '');
    return state.unit && field.quantity.unit
      ? convertDerivation(given, name, state.unit, field.quantity.unit)
      : given;
  }

  function getTitre(): Derivation {
    return buretteTable
      ? convertDerivation(deriveMeanTitre(buretteTable), 'mean titre', 'cm³', 'dm³')
      : getQuantity(FIELDS.titre);
  }

  return { getQuantity, getSpecies, getTitre };
}
