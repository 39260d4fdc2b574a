import type { Theme } from '../../../theme/theme';
import type { DrawingColour, MaterialColour } from '../../../types/drawings';

/** Light enough for `ink` symbols, apart from `carbon` and `rust`, and distinct on both cards. */
const LIGHT_MATERIALS: Record<MaterialColour, string> = {
  glass: '#F3F9FA',
  // Any colourless liquid. It is nearly grey, because blue means a copper(II) solution.
  water: '#D2E2E6',
  steel: '#BCC8C8',
  carbon: '#44524F',
  ink: '#10241F',
  white: '#FFFFFF',
  milk: '#F2EDDF',
  wood: '#E3C08D',
  copper: '#D98A5B',
  rust: '#A8481C',
  red: '#F2695C',
  amber: '#FBA63C',
  yellow: '#FAD856',
  cream: '#F6EBB8',
  lime: '#BFE35B',
  mint: '#6FD1A0',
  azure: '#5FAEF5',
  lilac: '#B5A5FA',
  rose: '#F8A3C4',
};

const DARK_MATERIALS: Record<MaterialColour, string> = {
  ...LIGHT_MATERIALS,
  glass: '#1D3230',
  water: '#3A5356',
  steel: '#8C9E9B',
  carbon: '#4E5E5A',
  white: '#EDF4EE',
  milk: '#E3E6E1',
  rust: '#C65D2A',
  cream: '#E3D69A',
};

export function createPalette({ colours, isDark }: Theme): Record<DrawingColour, string> {
  return { ...colours, ...(isDark ? DARK_MATERIALS : LIGHT_MATERIALS) };
}
