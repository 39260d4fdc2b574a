import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/ListCard';
import { RichText } from '../../../components/RichText';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../components/useLayout';
import { useCourseNotes } from '../../../providers/useCourseNotes';
import { TOPIC_COLOURS } from '../../../theme/colours';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { Topic } from '../../../types/course';
import { EntryTitle } from './EntryTitle';

const SYMBOL_COLUMN_WIDTH = 84;

export function SymbolsSection({ topic }: { topic: Topic }): ReactElement {
  const { textScale } = useTheme();
  const { isNarrow } = useLayout();
  const notes = useCourseNotes('symbolUnit').filter(note => note.topicId === topic.id);
  return (
    <ListCard>
      {notes.map(note => (
        <View key={note.id} style={[styles.entry, !isNarrow && styles.columns]}>
          <Text
            preset="equation"
            colour={TOPIC_COLOURS[topic.id]}
            style={!isNarrow && [styles.symbol, { minWidth: SYMBOL_COLUMN_WIDTH * textScale }]}
          >
            {note.symbol}
          </Text>
          <Stack fills={!isNarrow} gap="xs">
            <EntryTitle title={note.title} tags={note} />
            <RichText preset="secondary" colour="textMuted">
              {note.body}
            </RichText>
          </Stack>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  symbol: { textAlign: 'center' },
});
