import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { formatForSpeech } from '../helpers/text/getSpokenText';
import type { ColourName } from '../theme/colours';
import { CONTROL_HEIGHT, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TextPresetName } from '../theme/typography';
import { FieldMessage } from './FieldMessage';
import { Stack } from './Stack';
import { Text } from './Text';
import { useFieldFocus } from './useFieldFocus';

const MIN_MULTILINE_HEIGHT = 200;
/** A multiline field scrolls beyond this share of the window, so that it fits above the keyboard. */
const MAX_MULTILINE_HEIGHT_RATIO = 0.35;

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Leaves `label` to screen readers, where the context already names the field. */
  isLabelHidden?: boolean;
  preset?: TextPresetName;
  /** Colours the border, and the message if there is one. */
  tone?: 'error' | 'warning' | 'success';
  /** An error, unless `tone` is `warning`. */
  message?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  preset = 'body',
  message,
  tone: requestedTone,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colours, textPresets, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useFieldFocus(isFocused);
  const maxHeight = useWindowDimensions().height * MAX_MULTILINE_HEIGHT_RATIO;
  const minHeight = Math.min(MIN_MULTILINE_HEIGHT, maxHeight);
  const tone = requestedTone ?? (message ? 'error' : undefined);
  const borderColour: ColourName = tone ?? (isFocused ? 'primary' : 'inputBorder');
  // A line height shifts the text of a single-line input off centre on iOS.
  const { lineHeight, ...font } = textPresets[preset];
  return (
    <Stack gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden preset="secondary" colour="textMuted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colours.surface, borderColor: colours[borderColour] },
          (isFocused || tone) && styles.activeBox,
        ]}
      >
        {leading}
        <TextInput
          aria-label={formatForSpeech(label)}
          placeholderTextColor={colours.textMuted}
          cursorColor={colours.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          disableFullscreenUI
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !leading && styles.overPadding,
            font,
            { color: colours.text },
            inputProps.multiline && [styles.multiline, { lineHeight, minHeight, maxHeight }],
          ]}
        />
        {trailing}
      </View>
      {message && (
        <FieldMessage message={message} tone={tone === 'warning' ? 'warning' : 'error'} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The border thickens by as much as the padding thins, so the content does not move.
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 1,
    paddingLeft: 15,
    paddingRight: 5,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  activeBox: { paddingVertical: 0, paddingLeft: 14, paddingRight: 4, borderWidth: 2 },
  input: { flex: 1, minWidth: 0, minHeight: CONTROL_HEIGHT - 4, padding: 0 },
  // Covers the box's left padding, so that a tap there focuses the input.
  overPadding: { marginLeft: -14, paddingLeft: 14 },
  multiline: {
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
    textAlignVertical: 'top',
  },
});
