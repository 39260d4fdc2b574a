/**
 * react-native-web with a phone's text size setting, taken from the URL parameter `fontScale`.
 * Only the screenshot script builds with this module in place of react-native.
 */
import { createContext, useContext, type ReactElement } from 'react';
import type * as Native from 'react-native';
import * as ReactNativeWeb from 'react-native-web';

export * from 'react-native-web';

const Web = ReactNativeWeb as unknown as typeof Native;
const FONT_SCALE = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);
const DEFAULT_FONT_SIZE = 14;

/** The scale of the enclosing `Text`, which nested text inherits. */
const ParentScaleContext = createContext<number | undefined>(undefined);

type ScalingProps = Pick<Native.TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

function useScaledStyle({ allowFontScaling, maxFontSizeMultiplier, style }: ScalingProps): {
  scale: number;
  scaledStyle: ScalingProps['style'];
} {
  const parentScale = useContext(ParentScaleContext);
  const maxScale = allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? parentScale);
  const scale = Math.min(FONT_SCALE, maxScale ?? FONT_SCALE);
  const { fontSize = parentScale ? undefined : DEFAULT_FONT_SIZE, lineHeight } =
    Web.StyleSheet.flatten(style) ?? {};
  const sizes = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { scale, scaledStyle: scale === 1 ? style : [style, sizes] };
}

export function Text(props: Native.TextProps): ReactElement {
  const { scale, scaledStyle } = useScaledStyle(props);
  return (
    <ParentScaleContext value={scale}>
      <Web.Text {...props} style={scaledStyle} />
    </ParentScaleContext>
  );
}

function ScaledTextInput(props: Native.TextInputProps): ReactElement {
  return <Web.TextInput {...props} style={useScaledStyle(props).scaledStyle} />;
}

export const TextInput = Object.assign(ScaledTextInput, { State: Web.TextInput.State });

export function useWindowDimensions(): Native.ScaledSize {
  return { ...Web.useWindowDimensions(), fontScale: FONT_SCALE };
}
