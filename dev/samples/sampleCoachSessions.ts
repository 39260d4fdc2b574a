import type { CoachSession } from '../../src/types/learnerData';

export const SAMPLE_COACH_SESSIONS: Omit<CoachSession, 'id' | 'savedAt'>[] = [
  {
    coach: 'moles',
    unknown: 'moles',
    route: 'molesFromMass',
    inputs: [
      { name: 'mass', value: '4.4', unit: 'g' },
      { name: 'relativeFormulaMass', value: 'CO2', unit: '' },
    ],
    result: { value: 0.1, unit: 'mol' },
    label: 'Moles of carbon dioxide',
  },
];
