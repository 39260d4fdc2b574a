/** One family per font file, because Android falls back to the system font for a bold weight. */
export const FONTS = {
  regular: 'LimewaterSans-Regular',
  semiBold: 'LimewaterSans-SemiBold',
  /** Has few subscripts and superscripts, so never set a formula in it. */
  display: 'BricolageGrotesque-Bold',
};

export const TEXT_PRESETS = {
  display: { fontFamily: FONTS.display, fontSize: 44, lineHeight: 50 },
  title: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 34 },
  subtitle: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 28 },
  heading: { fontFamily: FONTS.display, fontSize: 20, lineHeight: 26 },
  result: { fontFamily: FONTS.semiBold, fontSize: 40, lineHeight: 50 },
  equation: { fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 28 },
  stem: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 26 },
  note: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryLabel: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionLabel: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

export type TextPresetName = keyof typeof TEXT_PRESETS;
export type TextPresets = typeof TEXT_PRESETS;

export function scaleTextPresets(scale: number): TextPresets {
  const entries = Object.entries(TEXT_PRESETS).map(([name, preset]) => [
    name,
    {
      ...preset,
      fontSize: Math.round(preset.fontSize * scale),
      lineHeight: Math.round(preset.lineHeight * scale),
    },
  ]);
  return Object.fromEntries(entries) as TextPresets;
}
