import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { getSpokenText } from '../helpers/text/getSpokenText';
import type { ColourName } from '../theme/colours';
import { useTheme } from '../theme/theme';
import type { TextPresetName } from '../theme/typography';

export const MAX_FONT_SCALE = 2;
/** Titles start large, so they scale less and still fit a word on a narrow screen. */
const MAX_TITLE_FONT_SCALE = 1.4;
const TITLE_PRESETS: TextPresetName[] = ['display', 'title', 'subtitle', 'result'];

export type AppTextProps = TextProps & {
  preset?: TextPresetName;
  colour?: ColourName;
  align?: 'center' | 'right';
};

export function Text({
  preset = 'body',
  colour = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colours, textPresets } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TITLE_PRESETS.includes(preset) ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      aria-label={
        typeof textProps.children === 'string' ? getSpokenText(textProps.children) : undefined
      }
      {...textProps}
      style={[textPresets[preset], { color: colours[colour], textAlign: align }, style]}
    />
  );
}
