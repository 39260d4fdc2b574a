import type { ColourName } from '../theme/colours';
import type { CoachId } from '../types/coachSetup';
import type { IconName } from './Icon';

type CoachAppearance = { shortName: string; title: string; icon: IconName; colour: ColourName };

export const COACH_APPEARANCE: Record<CoachId, CoachAppearance> = {
  moles: { shortName: 'Moles', title: 'Moles coach', icon: 'scale-balance', colour: 'teal' },
  concentration: {
    shortName: 'Concentration',
    title: 'Concentration coach',
    icon: 'beaker-outline',
    colour: 'blue',
  },
  gasVolume: { shortName: 'Gas volume', title: 'Gas volume coach', icon: 'balloon', colour: 'sky' },
  balancing: {
    shortName: 'Balancing',
    title: 'Balancing coach',
    icon: 'swap-horizontal',
    colour: 'violet',
  },
  rates: { shortName: 'Rates', title: 'Rates coach', icon: 'speedometer', colour: 'gold' },
  energy: { shortName: 'Energy', title: 'Energy changes coach', icon: 'fire', colour: 'orange' },
};
