import type { TopicId } from '../types/course';

export const LIGHT_COLOURS = {
  background: '#F6F7F1',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEFE6',
  border: '#DDE2D6',
  inputBorder: '#7C8D85',
  text: '#10241F',
  textMuted: '#55665F',
  primary: '#0C5247',
  primaryEdge: '#083A32',
  onPrimary: '#FFFFFF',
  hero: '#0B3B34',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5D8D2',
  accent: '#C8F25A',
  accentEdge: '#9CC435',
  onAccent: '#10241F',
  selected: '#EEF9D2',
  success: '#17703A',
  successSurface: '#E1F5E3',
  error: '#B3261E',
  errorEdge: '#801812',
  errorSurface: '#FDE9E6',
  warning: '#8A4B00',
  warningSurface: '#FFF0D2',
  streak: '#D95A00',
  star: '#A87A00',
  scrim: '#06110E99',
  violet: '#5B4BD6',
  blue: '#1769C4',
  teal: '#08757F',
  pink: '#BE2F6C',
  orange: '#B84A0B',
  gold: '#8A6400',
  green: '#2A7A2E',
  purple: '#8E36B5',
  sky: '#0B6E9E',
  brown: '#7A5A3A',
};

export type ColourName = keyof typeof LIGHT_COLOURS;
export type Colours = Record<ColourName, string>;

export const DARK_COLOURS: Colours = {
  background: '#0B1614',
  surface: '#14231F',
  surfaceMuted: '#1C2F2A',
  border: '#294039',
  inputBorder: '#66807A',
  text: '#EDF4EE',
  textMuted: '#9DB1A8',
  primary: '#C8F25A',
  primaryEdge: '#9CC435',
  onPrimary: '#10241F',
  hero: '#12463D',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5D8D2',
  accent: '#C8F25A',
  accentEdge: '#9CC435',
  onAccent: '#10241F',
  selected: '#24381A',
  success: '#7EDB98',
  successSurface: '#12301E',
  error: '#FF9C90',
  errorEdge: '#D9756A',
  errorSurface: '#3A1A17',
  warning: '#FFC46B',
  warningSurface: '#35270F',
  streak: '#FF9440',
  star: '#F2CB55',
  scrim: '#000000B3',
  violet: '#B3A9FF',
  blue: '#86BEFF',
  teal: '#62D5DF',
  pink: '#FF97C2',
  orange: '#FFAA70',
  gold: '#F2CB55',
  green: '#8FDB8C',
  purple: '#DDA2F7',
  sky: '#7CD0F7',
  brown: '#D9B68F',
};

export const TOPIC_COLOURS: Record<TopicId, ColourName> = {
  'atomic-structure': 'violet',
  bonding: 'blue',
  quantitative: 'teal',
  'chemical-changes': 'pink',
  energy: 'orange',
  rates: 'gold',
  organic: 'green',
  analysis: 'purple',
  atmosphere: 'sky',
  resources: 'brown',
};

/** Appends an alpha channel to a six-digit hex colour. `opacity` is from 0 to 1. */
export function applyOpacity(hexColour: string, opacity: number): string {
  return (
    hexColour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
