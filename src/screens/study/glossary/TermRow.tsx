import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ListSegment } from '../../../components/ListSegment';
import { Text } from '../../../components/Text';
import type { TermRowLayout } from '../../../helpers/glossary/layOutGlossary';
import { getPlainText } from '../../../helpers/notes/inlineMarkup';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { GlossaryTerm } from '../../../types/notes';

type Props = { row: TermRowLayout; onPress(term: GlossaryTerm): void };

export const TermRow = memo(function TermRow({
  row: { term, height, lineCount, isFirst, isLast },
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  // ListSegment draws one line above every row, and another below the last.
  const targetHeight = height - (isLast ? 2 : 1);
  return (
    <View style={{ height }}>
      <ListSegment isFirst={isFirst} isLast={isLast}>
        <Pressable
          role="button"
          aria-label={term.term}
          onPress={() => onPress(term)}
          style={({ pressed }) => [
            styles.target,
            { height: targetHeight },
            pressed && { backgroundColor: colours.surfaceMuted },
          ]}
        >
          <Text preset="label" numberOfLines={lineCount}>
            {term.term}
          </Text>
          <Text preset="secondary" colour="textMuted" numberOfLines={1}>
            {getPlainText(term.definition)}
          </Text>
        </Pressable>
      </ListSegment>
    </View>
  );
});

const styles = StyleSheet.create({
  target: { justifyContent: 'center', gap: 2, paddingHorizontal: SPACING.lg },
});
