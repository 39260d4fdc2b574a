import type {
  Derivation,
  FieldDefinition,
  Relationship,
  RouteDefinition,
} from '../../../types/quantityCoach';
import { MOLAR_GAS_VOLUME_DM3 } from '../../calculations/gasVolumes';
import { applyRelationship } from './applyRelationship';
import { createGivenValue } from './derivations';
import { FIELDS } from './fields';
import { RELATIONSHIPS } from './relationships';

const MASS_TIP = 'Learn n = m ÷ Mᵣ, with the mass in grams. The other two forms come from it.';
const SOLUTION_TIP =
  'Learn n = c × V, and change cm³ to dm³ before anything else. That is the step most often missed.';
const MASS_SOLUTION_TIP =
  'Read the unit as the sum: g/dm³ is grams ÷ dm³. Change cm³ to dm³ first.';
const CONVERSION_TIP =
  'The number in g/dm³ is the larger one. Multiply by Mᵣ to get grams, and divide by Mᵣ to get moles.';
const GAS_TIP = `At room temperature and pressure, one mole of any gas fills ${MOLAR_GAS_VOLUME_DM3} dm³. Check that your volume is in dm³ too.`;
const VIA_MOLES_TIP = 'When no equation links what you know to what you want, go through moles.';

/** A route that is one relationship. With one field, the other operand is the molar gas volume. */
function createDirectRoute(
  id: keyof typeof RELATIONSHIPS,
  label: string,
  fields: [FieldDefinition, FieldDefinition] | [FieldDefinition],
  tip: string,
): RouteDefinition {
  const [left, right] = fields;
  return {
    id,
    label,
    fields,
    tip,
    relationship: RELATIONSHIPS[id],
    getOperands: ({ getQuantity }) => [
      getQuantity(left),
      right ? getQuantity(right) : createGivenValue(MOLAR_GAS_VOLUME_DM3),
    ],
  };
}

function deriveMoles(relationship: Relationship, left: Derivation, right: Derivation): Derivation {
  return applyRelationship('Find the moles', relationship, [left, right]);
}

const { mass, moles, relativeFormulaMass, concentration, massConcentration, volume, gasVolume } =
  FIELDS;

/** The routes that need no symbol equation. */
export const DIRECT_ROUTES = {
  molesFromMass: createDirectRoute(
    'molesFromMass',
    'Mass and Mᵣ',
    [mass, relativeFormulaMass],
    MASS_TIP,
  ),
  massFromMoles: createDirectRoute(
    'massFromMoles',
    'Moles and Mᵣ',
    [moles, relativeFormulaMass],
    MASS_TIP,
  ),
  relativeFormulaMassFromMoles: createDirectRoute(
    'relativeFormulaMassFromMoles',
    'Mass and moles',
    [mass, moles],
    MASS_TIP,
  ),
  molesFromSolution: createDirectRoute(
    'molesFromSolution',
    'Solution',
    [concentration, volume],
    SOLUTION_TIP,
  ),
  concentrationFromMoles: createDirectRoute(
    'concentrationFromMoles',
    'Moles and volume',
    [moles, volume],
    SOLUTION_TIP,
  ),
  volumeFromMoles: createDirectRoute(
    'volumeFromMoles',
    'Moles in solution',
    [moles, concentration],
    SOLUTION_TIP,
  ),
  massConcentrationFromMass: createDirectRoute(
    'massConcentrationFromMass',
    'Mass and volume',
    [mass, volume],
    MASS_SOLUTION_TIP,
  ),
  massFromSolution: createDirectRoute(
    'massFromSolution',
    'Solution',
    [massConcentration, volume],
    MASS_SOLUTION_TIP,
  ),
  volumeFromMass: createDirectRoute(
    'volumeFromMass',
    'Mass in solution',
    [mass, massConcentration],
    MASS_SOLUTION_TIP,
  ),
  concentrationFromMassConcentration: createDirectRoute(
    'concentrationFromMassConcentration',
    'g/dm³ and Mᵣ',
    [FIELDS.massConcentrationToConvert, relativeFormulaMass],
    CONVERSION_TIP,
  ),
  massConcentrationFromConcentration: createDirectRoute(
    'massConcentrationFromConcentration',
    'mol/dm³ and Mᵣ',
    [FIELDS.concentrationToConvert, relativeFormulaMass],
    CONVERSION_TIP,
  ),
  gasVolumeFromMoles: createDirectRoute(
    'gasVolumeFromMoles',
    'Moles of gas',
    [FIELDS.gasMoles],
    GAS_TIP,
  ),
  molesFromGasVolume: createDirectRoute('molesFromGasVolume', 'Gas volume', [gasVolume], GAS_TIP),
  concentrationFromMass: {
    id: 'concentrationFromMass',
    label: 'Mass and volume',
    fields: [mass, volume, relativeFormulaMass],
    plan: ['Turn the mass into moles.', 'Divide by the volume in dm³.'],
    relationship: RELATIONSHIPS.concentrationFromMoles,
    getOperands: ({ getQuantity }) => [
      deriveMoles(RELATIONSHIPS.molesFromMass, getQuantity(mass), getQuantity(relativeFormulaMass)),
      getQuantity(volume),
    ],
    tip: VIA_MOLES_TIP,
  },
  gasVolumeFromMass: {
    id: 'gasVolumeFromMass',
    label: 'Mass of gas',
    needsGas: true,
    fields: [mass, relativeFormulaMass],
    plan: ['Turn the mass into moles.', 'Turn the moles into a volume.'],
    relationship: RELATIONSHIPS.gasVolumeFromMoles,
    getOperands: ({ getQuantity }) => [
      deriveMoles(RELATIONSHIPS.molesFromMass, getQuantity(mass), getQuantity(relativeFormulaMass)),
      createGivenValue(MOLAR_GAS_VOLUME_DM3),
    ],
    tip: VIA_MOLES_TIP,
  },
  massFromGasVolume: {
    id: 'massFromGasVolume',
    label: 'Gas volume and Mᵣ',
    needsGas: true,
    fields: [gasVolume, relativeFormulaMass],
    plan: ['Turn the volume into moles.', 'Turn the moles into a mass.'],
    relationship: RELATIONSHIPS.massFromMoles,
    getOperands: ({ getQuantity }) => [
      deriveMoles(
        RELATIONSHIPS.molesFromGasVolume,
        getQuantity(gasVolume),
        createGivenValue(MOLAR_GAS_VOLUME_DM3),
      ),
      getQuantity(relativeFormulaMass),
    ],
    tip: VIA_MOLES_TIP,
  },
} satisfies Record<string, RouteDefinition>;
