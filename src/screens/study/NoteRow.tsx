import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CourseBadges } from '../../components/CourseBadges';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TopicTile } from '../../components/TopicTile';
import { getPracticalNumber } from '../../helpers/course/getPracticalNumber';
import { estimateReadingMinutes } from '../../helpers/notes/readableNotes';
import { useContent } from '../../providers/ContentProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import type { Note } from '../../types/notes';
import { BookmarkButton } from './BookmarkButton';

type Props = { note: Note; showsTopic?: boolean };

export const NoteRow = memo(function NoteRow({ note, showsTopic }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { getTopic } = useContent();
  const prefix =
    note.kind === 'practical' ? `Practical ${getPracticalNumber(note.practicalId)} · ` : '';
  return (
    <ListRow
      title={note.title}
      leading={showsTopic && <TopicTile topic={getTopic(note.topicId)} size={44} />}
      detail={
        <Row wraps style={styles.detail}>
          <Text
            preset="secondary"
            colour="textMuted"
          >{`${prefix}${estimateReadingMinutes(note)} min`}</Text>
          <CourseBadges tags={note} />
        </Row>
      }
      trailing={<BookmarkButton note={note} />}
      onPress={() => navigation.navigate('Note', { noteId: note.id })}
    />
  );
});

const styles = StyleSheet.create({ detail: { rowGap: SPACING.xs } });
