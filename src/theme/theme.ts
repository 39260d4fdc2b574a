import { createContext, useContext } from 'react';
import { DARK_COLOURS, LIGHT_COLOURS, type Colours } from './colours';
import { scaleTextPresets, type TextPresets } from './typography';

type ThemeOptions = {
  isDark: boolean;
  /** Presentation mode: larger type, full-width layouts, and no XP, level, streak or celebration. */
  isPresenting: boolean;
  isMotionReduced: boolean;
  /** Multiplies the text presets. It is 1 outside presentation mode, and excludes the system's font scale. */
  textScale?: number;
};

export type Theme = Required<ThemeOptions> & { colours: Colours; textPresets: TextPresets };

export function createTheme({ textScale = 1, ...options }: ThemeOptions): Theme {
  return {
    ...options,
    textScale,
    colours: options.isDark ? DARK_COLOURS : LIGHT_COLOURS,
    textPresets: scaleTextPresets(textScale),
  };
}

export const ThemeContext = createContext(
  createTheme({ isDark: false, isPresenting: false, isMotionReduced: false }),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
