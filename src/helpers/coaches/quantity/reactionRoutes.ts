import type {
  Derivation,
  RouteDefinition,
  RouteValues,
  SpeciesQuestion,
} from '../../../types/quantityCoach';
import { MOLAR_GAS_VOLUME_DM3 } from '../../calculations/gasVolumes';
import { applyRelationship } from './applyRelationship';
import { createGivenValue } from './derivations';
import { FIELDS } from './fields';
import {
  deriveLimitedMoles,
  deriveRatio,
  deriveSpeciesMass,
  deriveSpeciesMoles,
  deriveTargetMoles,
} from './reactionDerivations';
import { RELATIONSHIPS } from './relationships';

const KNOWN_MASS_QUESTION: SpeciesQuestion = {
  role: 'knownSpecies',
  prompt: 'You know the mass of',
  missingMessage: 'Choose which mass you know.',
};
const TARGET_GAS_QUESTION: SpeciesQuestion = {
  role: 'targetSpecies',
  prompt: 'You want the volume of',
  missingMessage: 'Choose which volume you want.',
  isGas: true,
};
const RATIO_STAGE = 'Use the mole ratio in the equation.';
const TITRATION_PLAN = [
  'Take the mean of the concordant titres.',
  'Find the moles in the solution that you know.',
  RATIO_STAGE,
  'Divide by the other solution’s volume in dm³.',
];

function deriveMolesFromKnownMass({ getQuantity, getSpecies }: RouteValues): Derivation {
  const known = getSpecies('knownSpecies');
  const knownMoles = deriveSpeciesMoles(getQuantity(FIELDS.knownMass), known);
  return deriveTargetMoles(knownMoles, known, getSpecies('targetSpecies'));
}

/** Returns the moles and the volume of the solution whose concentration is unknown. */
function getTitrationOperands(values: RouteValues): [Derivation, Derivation] {
  const known = values.getSpecies('knownSpecies');
  const titre = values.getTitre();
  const flaskVolume = values.getQuantity(FIELDS.flaskVolume);
  const [knownVolume, targetVolume] =
    values.getSpecies('buretteSpecies') === known ? [titre, flaskVolume] : [flaskVolume, titre];
  const knownMoles = applyRelationship(
    `Find the moles of ${known.formulaText}`,
    RELATIONSHIPS.molesFromSolution,
    [values.getQuantity(FIELDS.knownConcentration), knownVolume],
  );
  const swappedError = {
    value: (knownMoles.value * targetVolume.value ** 2) / knownVolume.value ** 2,
    feedback: `You swapped the two volumes. The moles of ${known.formulaText} come from its own volume and concentration.`,
  };
  const anticipatedErrors = [...knownMoles.anticipatedErrors, swappedError];
  const target = values.getSpecies('targetSpecies');
  return [deriveTargetMoles({ ...knownMoles, anticipatedErrors }, known, target), targetVolume];
}

const titration: RouteDefinition = {
  id: 'titration',
  label: 'Titration',
  speciesQuestions: [
    {
      role: 'knownSpecies',
      prompt: 'You know the concentration of',
      missingMessage: 'Choose which concentration you know.',
      side: 'reactants',
    },
    {
      role: 'targetSpecies',
      prompt: 'You want the concentration of',
      missingMessage: 'Choose which concentration you want.',
      side: 'reactants',
    },
    { role: 'buretteSpecies', prompt: 'The burette holds' },
  ],
  fields: [FIELDS.knownConcentration, FIELDS.flaskVolume],
  commonEquations: ['HCl + NaOH → NaCl + H₂O', 'H₂SO₄ + 2NaOH → Na₂SO₄ + 2H₂O'],
  hasTitre: true,
  plan: TITRATION_PLAN,
  relationship: RELATIONSHIPS.concentrationFromMoles,
  getOperands: getTitrationOperands,
  tip: 'Start with the solution that you know two things about. Then it is always moles, ratio, concentration.',
};

/** The routes that go through the mole ratio of a symbol equation. */
export const REACTION_ROUTES = {
  titration,
  titrationMassConcentration: {
    ...titration,
    id: 'titrationMassConcentration',
    plan: [...TITRATION_PLAN, 'Turn mol/dm³ into g/dm³.'],
    relationship: RELATIONSHIPS.massConcentrationFromConcentration,
    getOperands: values => [
      applyRelationship(
        'Find the concentration in mol/dm³',
        RELATIONSHIPS.concentrationFromMoles,
        getTitrationOperands(values),
      ),
      deriveSpeciesMass(values.getSpecies('targetSpecies')),
    ],
  },
  reactingMass: {
    id: 'reactingMass',
    label: 'Reacting masses',
    speciesQuestions: [
      KNOWN_MASS_QUESTION,
      {
        role: 'targetSpecies',
        prompt: 'You want the mass of',
        missingMessage: 'Choose which mass you want.',
      },
    ],
    fields: [FIELDS.knownMass],
    plan: ['Turn the mass that you know into moles.', RATIO_STAGE, 'Turn the moles into a mass.'],
    relationship: RELATIONSHIPS.massFromMoles,
    getOperands: values => [
      deriveMolesFromKnownMass(values),
      deriveSpeciesMass(values.getSpecies('targetSpecies')),
    ],
    tip: 'An equation compares moles, never grams. So it is always moles, ratio, mass.',
  },
  limitingReactant: {
    id: 'limitingReactant',
    label: 'Two masses',
    speciesQuestions: [
      { role: 'firstSpecies', prompt: 'The first reactant is', side: 'reactants' },
      { role: 'secondSpecies', prompt: 'The second reactant is', side: 'reactants' },
      {
        role: 'targetSpecies',
        prompt: 'You want the mass of',
        missingMessage: 'Choose which mass you want.',
        side: 'products',
      },
    ],
    fields: [FIELDS.firstMass, FIELDS.secondMass],
    plan: [
      'Turn both masses into moles.',
      'Divide each by its number in the equation. The smaller answer shows the limiting reactant.',
      'Use the mole ratio from the limiting reactant.',
      'Turn the moles of product into a mass.',
    ],
    relationship: RELATIONSHIPS.massFromMoles,
    getOperands: ({ getQuantity, getSpecies }) => {
      const first = getSpecies('firstSpecies');
      const second = getSpecies('secondSpecies');
      const product = getSpecies('targetSpecies');
      const productMoles = deriveLimitedMoles(
        { species: first, derivation: deriveSpeciesMoles(getQuantity(FIELDS.firstMass), first) },
        { species: second, derivation: deriveSpeciesMoles(getQuantity(FIELDS.secondMass), second) },
        product,
      );
      return [productMoles, deriveSpeciesMass(product)];
    },
    tip: 'The smaller mass is not always the limiting reactant. Compare moles, and allow for the ratio.',
  },
  gasVolumeFromReactingMass: {
    id: 'gasVolumeFromReactingMass',
    label: 'Reacting mass',
    speciesQuestions: [KNOWN_MASS_QUESTION, TARGET_GAS_QUESTION],
    fields: [FIELDS.knownMass],
    plan: [
      'Turn the mass that you know into moles.',
      RATIO_STAGE,
      'Turn the moles of gas into a volume.',
    ],
    relationship: RELATIONSHIPS.gasVolumeFromMoles,
    getOperands: values => [
      deriveMolesFromKnownMass(values),
      createGivenValue(MOLAR_GAS_VOLUME_DM3),
    ],
    tip: 'It is always moles, ratio, volume. You never need the Mᵣ of the gas that you are finding.',
  },
  reactingGasVolume: {
    id: 'reactingGasVolume',
    label: 'Reacting volume',
    speciesQuestions: [
      {
        role: 'knownSpecies',
        prompt: 'You know the volume of',
        missingMessage: 'Choose which volume you know.',
        isGas: true,
      },
      TARGET_GAS_QUESTION,
    ],
    fields: [FIELDS.knownGasVolume],
    plan: ['Read the mole ratio from the equation.', 'Multiply the volume that you know by it.'],
    relationship: RELATIONSHIPS.gasVolumeFromRatio,
    getOperands: ({ getQuantity, getSpecies }) => [
      getQuantity(FIELDS.knownGasVolume),
      deriveRatio(getSpecies('knownSpecies'), getSpecies('targetSpecies')),
    ],
    tip: 'From one gas to another at the same temperature and pressure, the ratio is all you need.',
  },
} satisfies Record<string, RouteDefinition>;
