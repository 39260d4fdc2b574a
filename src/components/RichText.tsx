import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { getPlainText, parseSpans } from '../helpers/notes/inlineMarkup';
import { getSpokenText } from '../helpers/text/getSpokenText';
import { preventAwkwardBreaks } from '../helpers/text/preventAwkwardBreaks';
import { useTheme } from '../theme/theme';
import { FONTS } from '../theme/typography';
import { Text, type AppTextProps } from './Text';

type Props = Omit<AppTextProps, 'children'> & {
  /** Content text, with `**emphasis**` and key terms. Text that a learner typed belongs in `Text`. */
  children: string;
  onTermPress?: (termId: string) => void;
};

export const RichText = memo(function RichText({
  children,
  onTermPress,
  ...textProps
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Text aria-label={getSpokenText(getPlainText(children))} {...textProps}>
      {parseSpans(preventAwkwardBreaks(children)).map(({ text, isEmphasised, termId }, index) => {
        if (termId && onTermPress) {
          return (
            <NativeText
              key={index}
              role="link"
              onPress={() => onTermPress(termId)}
              style={[styles.emphasis, styles.term, { color: colours.primary }]}
            >
              {text}
            </NativeText>
          );
        }
        return isEmphasised ? (
          <NativeText key={index} style={styles.emphasis}>
            {text}
          </NativeText>
        ) : (
          text
        );
      })}
    </Text>
  );
});

const styles = StyleSheet.create({
  emphasis: { fontFamily: FONTS.semiBold },
  term: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
