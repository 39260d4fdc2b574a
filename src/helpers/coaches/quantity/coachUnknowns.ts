import type { QuantityCoachId, UnknownDefinition } from '../../../types/quantityCoach';
import { DIRECT_ROUTES } from './directRoutes';
import { REACTION_ROUTES } from './reactionRoutes';

const ROUTES = { ...DIRECT_ROUTES, ...REACTION_ROUTES };

/** The first unknown of a coach, and the first route of an unknown, are the defaults. */
export const COACH_UNKNOWNS: Record<QuantityCoachId, [UnknownDefinition, ...UnknownDefinition[]]> =
  {
    moles: [
      {
        id: 'moles',
        label: 'Moles',
        routes: [ROUTES.molesFromMass, ROUTES.molesFromSolution, ROUTES.molesFromGasVolume],
      },
      { id: 'mass', label: 'Mass', routes: [ROUTES.massFromMoles, ROUTES.reactingMass] },
      { id: 'relativeFormulaMass', label: 'Mᵣ', routes: [ROUTES.relativeFormulaMassFromMoles] },
      {
        id: 'concentration',
        label: 'Concentration',
        routes: [ROUTES.concentrationFromMoles, ROUTES.concentrationFromMass],
      },
      {
        id: 'volume',
        label: 'Volume',
        routes: [ROUTES.volumeFromMoles, ROUTES.gasVolumeFromMoles],
      },
      { id: 'limitingReactant', label: 'Limiting reactant', routes: [ROUTES.limitingReactant] },
    ],
    concentration: [
      {
        id: 'concentration',
        label: 'Concentration in mol/dm³',
        routes: [
          ROUTES.concentrationFromMoles,
          ROUTES.titration,
          ROUTES.concentrationFromMass,
          ROUTES.concentrationFromMassConcentration,
        ],
      },
      { id: 'moles', label: 'Moles', routes: [ROUTES.molesFromSolution] },
      {
        id: 'massConcentration',
        label: 'Concentration in g/dm³',
        routes: [
          ROUTES.massConcentrationFromMass,
          ROUTES.titrationMassConcentration,
          ROUTES.massConcentrationFromConcentration,
        ],
      },
      { id: 'mass', label: 'Mass', routes: [ROUTES.massFromSolution] },
      { id: 'volume', label: 'Volume', routes: [ROUTES.volumeFromMoles, ROUTES.volumeFromMass] },
    ],
    gasVolume: [
      {
        id: 'gasVolume',
        label: 'Gas volume',
        routes: [
          ROUTES.gasVolumeFromMoles,
          ROUTES.gasVolumeFromMass,
          ROUTES.gasVolumeFromReactingMass,
          ROUTES.reactingGasVolume,
        ],
      },
      { id: 'moles', label: 'Moles', routes: [ROUTES.molesFromGasVolume] },
      { id: 'mass', label: 'Mass', routes: [ROUTES.massFromGasVolume] },
    ],
  };
