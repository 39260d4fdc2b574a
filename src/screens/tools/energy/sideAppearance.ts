import type { ColourName } from '../../../theme/colours';
import type { BondSide } from '../../../types/energy';

type SideAppearance = { title: string; totalLabel: string; colour: ColourName };

export const SIDE_APPEARANCE: Record<BondSide, SideAppearance> = {
  broken: { title: 'Bonds broken', totalLabel: 'Energy in', colour: 'blue' },
  made: { title: 'Bonds made', totalLabel: 'Energy out', colour: 'orange' },
};
