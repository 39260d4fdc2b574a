import type { SubstanceColour } from '../types/figures';

/** Observed colours are facts of chemistry, so they are the same in both themes. */
export const SUBSTANCE_COLOURS: Record<SubstanceColour, string> = {
  crimson: '#CE1245',
  red: '#E8352B',
  'orange-red': '#F4571F',
  orange: '#F7941D',
  yellow: '#FAD932',
  cream: '#F5EAC2',
  green: '#3DB56A',
  blue: '#3593EE',
  purple: '#9455DE',
  lilac: '#C7A4EE',
  pink: '#F57FBA',
  brown: '#9C5524',
  black: '#101214',
  grey: '#92999E',
  white: '#FFFFFF',
  colourless: '#9DC3D126',
};

/** Universal indicator, indexed by pH from 0 to 14. */
export const INDICATOR_COLOURS = [
  '#C4161C',
  '#DC2A22',
  '#F4692B',
  '#F7902A',
  '#FAB529',
  '#F7DC30',
  '#B9D433',
  '#45B552',
  '#2DB396',
  '#35A8D6',
  '#1F6FC9',
  '#3452B8',
  '#5240A8',
  '#62309A',
  '#55217F',
];
