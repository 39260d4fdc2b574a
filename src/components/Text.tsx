import type { ReactElement, Ref } from 'react';
import { PixelRatio, Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { getSpokenText } from '../helpers/text/getSpokenText';
import type { ColourName } from '../theme/colours';
import { useTheme } from '../theme/theme';
import type { TextPresetName } from '../theme/typography';

export const MAX_FONT_SCALE = 2;
/** Titles start large, so they scale less and still fit a word on a narrow screen. */
export const MAX_TITLE_FONT_SCALE = 1.4;
const TITLE_PRESETS: TextPresetName[] = ['display', 'title', 'subtitle', 'result'];

export type AppTextProps = TextProps & {
  preset?: TextPresetName;
  colour?: ColourName;
  align?: 'center' | 'right';
  ref?: Ref<NativeText>;
};

/** Android caps the font size but not the line height, so text at its cap is scaled here instead. */
function capFontScale(props: TextProps, maxScale: number): TextProps {
  if (
    Platform.OS !== 'android' ||
    props.allowFontScaling === false ||
    PixelRatio.getFontScale() <= maxScale
  ) {
    return { ...props, maxFontSizeMultiplier: maxScale };
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const sizes = {
    fontSize: fontSize && fontSize * maxScale,
    lineHeight: lineHeight && lineHeight * maxScale,
  };
  return { ...props, allowFontScaling: false, style: [props.style, sizes] };
}

export function Text({
  preset = 'body',
  colour = 'text',
  align,
  style,
  maxFontSizeMultiplier,
  ...textProps
}: AppTextProps): ReactElement {
  const { colours, textPresets } = useTheme();
  const presetMaxScale = TITLE_PRESETS.includes(preset) ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE;
  const textStyle = [textPresets[preset], { color: colours[colour], textAlign: align }, style];
  return (
    <NativeText
      aria-label={
        typeof textProps.children === 'string' ? getSpokenText(textProps.children) : undefined
      }
      {...capFontScale({ ...textProps, style: textStyle }, maxFontSizeMultiplier ?? presetMaxScale)}
    />
  );
}
