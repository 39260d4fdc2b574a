import type { ColourName } from '../theme/colours';
import type { SectionStatus } from '../types/checklist';
import type { IconName } from './Icon';

type Appearance = { label: string; icon: IconName; colour: ColourName; fill: ColourName };

export const STATUS_ORDER: SectionStatus[] = ['secure', 'needsWork', 'notStarted'];

export const STATUS_APPEARANCE: Record<SectionStatus, Appearance> = {
  secure: { label: 'Secure', icon: 'check-circle', colour: 'success', fill: 'success' },
  needsWork: { label: 'Needs work', icon: 'circle-half-full', colour: 'warning', fill: 'star' },
  notStarted: { label: 'Not started', icon: 'circle-outline', colour: 'textMuted', fill: 'border' },
};
