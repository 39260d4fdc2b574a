import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/ListCard';
import { RichText } from '../../../components/RichText';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCourseNotes } from '../../../providers/useCourseNotes';
import { TOPIC_COLOURS } from '../../../theme/colours';
import { SPACING } from '../../../theme/metrics';
import type { Topic } from '../../../types/course';
import { EntryTitle } from './EntryTitle';

export function SymbolsSection({ topic }: { topic: Topic }): ReactElement {
  const notes = useCourseNotes('symbolUnit').filter(note => note.topicId === topic.id);
  return (
    <ListCard>
      {notes.map(note => (
        <Row key={note.id} gap="md" style={styles.entry}>
          <Text
            preset="equation"
            colour={TOPIC_COLOURS[topic.id]}
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.symbol}
          >
            {note.symbol}
          </Text>
          <Stack fills>
            <EntryTitle title={note.title} tags={note} />
            <RichText preset="secondary" colour="textMuted">
              {note.body}
            </RichText>
          </Stack>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  symbol: { minWidth: 84 },
});
