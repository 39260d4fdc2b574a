import { createContext, useContext } from 'react';
import { DARK_COLOURS, LIGHT_COLOURS, type Colours } from './colours';
import { scaleTextPresets, type TextPresets } from './typography';

const PRESENTATION_TEXT_SCALE = 1.2;

type ThemeOptions = {
  isDark: boolean;
  /** Presentation mode: larger type, full-width layouts, and no XP, level, streak or celebration. */
  isPresenting: boolean;
  isMotionReduced: boolean;
};

export type Theme = ThemeOptions & { colours: Colours; textPresets: TextPresets };

export function createTheme(options: ThemeOptions): Theme {
  return {
    ...options,
    colours: options.isDark ? DARK_COLOURS : LIGHT_COLOURS,
    textPresets: scaleTextPresets(options.isPresenting ? PRESENTATION_TEXT_SCALE : 1),
  };
}

export const ThemeContext = createContext(
  createTheme({ isDark: false, isPresenting: false, isMotionReduced: false }),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
