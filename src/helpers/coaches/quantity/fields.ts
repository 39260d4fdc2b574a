import type { FieldDefinition, SpeciesRole } from '../../../types/quantityCoach';
import { QUANTITIES } from './quantities';

const mass: FieldDefinition = {
  name: 'mass',
  label: 'Mass, m',
  quantity: QUANTITIES.mass,
  units: ['g', 'mg', 'kg', 'tonnes'],
};

const moles: FieldDefinition = {
  name: 'moles',
  label: 'Moles, n',
  quantity: QUANTITIES.moles,
  units: ['mol'],
};

const concentration: FieldDefinition = {
  name: 'concentration',
  label: 'Concentration, c',
  quantity: QUANTITIES.concentration,
  units: ['mol/dm³', 'g/dm³'],
};

const massConcentration: FieldDefinition = {
  ...concentration,
  quantity: QUANTITIES.massConcentration,
  units: ['g/dm³', 'mol/dm³'],
};

const volume: FieldDefinition = {
  name: 'volume',
  label: 'Volume, V',
  quantity: QUANTITIES.volume,
  units: ['cm³', 'dm³'],
};

const gasVolume: FieldDefinition = {
  name: 'gasVolume',
  label: 'Gas volume, V',
  quantity: QUANTITIES.gasVolume,
  units: ['dm³', 'cm³'],
};

function linkToSpecies(field: FieldDefinition, speciesRole: SpeciesRole): FieldDefinition {
  return { ...field, label: field.quantity.name, speciesRole };
}

/** Fields with the same `name` keep their text when the route changes. */
export const FIELDS = {
  mass,
  moles,
  concentration,
  massConcentration,
  volume,
  gasVolume,
  gasMoles: { ...moles, quantity: QUANTITIES.gasMoles },
  relativeFormulaMass: {
    name: 'relativeFormulaMass',
    label: 'Mᵣ or formula',
    quantity: QUANTITIES.relativeFormulaMass,
    units: [],
  },
  concentrationToConvert: { ...concentration, units: ['mol/dm³'] },
  massConcentrationToConvert: { ...massConcentration, units: ['g/dm³'] },
  knownMass: linkToSpecies(mass, 'knownSpecies'),
  knownConcentration: linkToSpecies(concentration, 'knownSpecies'),
  knownGasVolume: linkToSpecies(gasVolume, 'knownSpecies'),
  firstMass: linkToSpecies({ ...mass, name: 'firstMass' }, 'firstSpecies'),
  secondMass: linkToSpecies({ ...mass, name: 'secondMass' }, 'secondSpecies'),
  flaskVolume: { ...volume, label: 'Volume in the flask' },
  titre: { ...volume, name: 'titre', label: 'Mean titre' },
} satisfies Record<string, FieldDefinition>;
