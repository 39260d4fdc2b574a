import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CourseBadges } from '../../components/CourseBadges';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagerFooter } from '../../components/PagerFooter';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getPracticalNumber } from '../../helpers/course/getPracticalNumber';
import { isInCourse } from '../../helpers/course/isInCourse';
import { filterBodyForCourse } from '../../helpers/notes/readableNotes';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { selectCourseLevel } from '../../store/selectors';
import { TOPIC_COLOURS } from '../../theme/colours';
import type { Note } from '../../types/notes';
import type { ScreenProps } from '../../types/routes';
import { BookmarkButton } from './BookmarkButton';
import { CoachLink } from './CoachLink';
import { NoteBody } from './NoteBody';
import { useSideFigureIds } from './useSideFigureIds';

export function NoteScreen({ navigation, route }: ScreenProps<'Note'>): ReactElement {
  const { getNote, getTopic, listNotes } = useContent();
  const level = useAppSelector(selectCourseLevel);
  const note = getNote(route.params.noteId);
  const body = note ? filterBodyForCourse(note.body, level) : '';
  const sideFigureIds = useSideFigureIds(body);
  if (!note) {
    return (
      <Screen header={<Header onBack={navigation.goBack} />}>
        <EmptyState
          title="Note not found"
          message="An update has removed this note."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  const siblings = listNotes().filter(
    other =>
      other === note ||
      (other.topicId === note.topicId && other.kind === note.kind && isInCourse(other, level)),
  );
  const index = siblings.indexOf(note);
  const createOpener = (target: Note | undefined): (() => void) | undefined =>
    target && (() => navigation.setParams({ noteId: target.id }));
  const eyebrow =
    note.kind === 'practical'
      ? `Required practical ${getPracticalNumber(note.practicalId)}`
      : getTopic(note.topicId).title;

  return (
    <Screen
      hasTwoPanes={sideFigureIds.length > 0}
      scrollKey={note.id}
      header={
        <Header
          title={`${index + 1} of ${siblings.length}`}
          action={<BookmarkButton note={note} />}
          onBack={navigation.goBack}
        />
      }
      footer={
        <PagerFooter
          itemName="note"
          onPrevious={createOpener(siblings[index - 1])}
          onNext={createOpener(siblings[index + 1])}
        >
          {isInCourse(note, level) ? (
            <Button
              fills
              label="Try a question"
              onPress={() => navigation.navigate('SingleQuestion', { noteId: note.id })}
            />
          ) : (
            <Text preset="secondary" colour="textMuted" align="center" style={styles.courseNotice}>
              Not in your course
            </Text>
          )}
        </PagerFooter>
      }
    >
      <Stack gap="xs">
        <Row wraps>
          <Text preset="secondaryLabel" colour={TOPIC_COLOURS[note.topicId]} style={styles.eyebrow}>
            {eyebrow}
          </Text>
          <CourseBadges tags={note} />
        </Row>
        <Text role="heading" preset="title">
          {note.title}
        </Text>
      </Stack>
      <NoteBody key={note.id} body={body} />
      {note.coachId && <CoachLink coach={note.coachId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  eyebrow: { flexShrink: 1 },
  courseNotice: { flex: 1, alignSelf: 'center' },
});
