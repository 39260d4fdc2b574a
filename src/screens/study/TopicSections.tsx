import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { CourseBadges } from '../../components/CourseBadges';
import { ListCard } from '../../components/ListCard';
import { RichText } from '../../components/RichText';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsFirstFrame } from '../../components/useIsFirstFrame';
import { isInCourse } from '../../helpers/course/isInCourse';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { selectCourseLevel } from '../../store/selectors';
import { TOPIC_COLOURS } from '../../theme/colours';
import { SPACING } from '../../theme/metrics';
import type { CourseTags, Topic } from '../../types/course';
import type { Note, NoteOfKind } from '../../types/notes';
import { CoachLink } from './CoachLink';
import { EquationBox } from './EquationBox';
import { NoteRow } from './NoteRow';

type Props = { topic: Topic };

function useCourseNotes<Kind extends Note['kind']>(kind: Kind): NoteOfKind<Kind>[] {
  const level = useAppSelector(selectCourseLevel);
  return useContent()
    .listNotes()
    .filter((note): note is NoteOfKind<Kind> => note.kind === kind && isInCourse(note, level));
}

const SCREENFUL_ROW_COUNT = 6;

function useFirstScreenful<Item>(items: Item[]): Item[] {
  return useIsFirstFrame() ? items.slice(0, SCREENFUL_ROW_COUNT) : items;
}

function EntryTitle({ title, tags }: { title: string; tags: CourseTags }): ReactElement {
  return (
    <Row gap="xs" wraps>
      <Text preset="label" style={styles.entryTitle}>
        {title}
      </Text>
      <CourseBadges tags={tags} />
    </Row>
  );
}

export function NotesSection({ topic }: Props): ReactElement[] {
  const notes = useFirstScreenful(useCourseNotes('note').filter(note => note.topicId === topic.id));
  return topic.subtopics.flatMap(subtopic => {
    const subtopicNotes = notes.filter(note =>
      subtopic.sections.some(section => section.specRef === note.specRef),
    );
    return subtopicNotes.length === 0 ? (
      []
    ) : (
      <Section key={subtopic.id} title={subtopic.title} isMinor>
        <ListCard>
          {subtopicNotes.map(note => (
            <NoteRow key={note.id} note={note} />
          ))}
        </ListCard>
      </Section>
    );
  });
}

export function EquationsSection({ topic }: Props): ReactElement[] {
  return useCourseNotes('equation')
    .filter(note => note.topicId === topic.id)
    .map(note => (
      <Card key={note.id}>
        <EntryTitle title={note.title} tags={note} />
        <EquationBox text={note.equation} />
        <RichText preset="secondary" colour="textMuted">
          {note.body}
        </RichText>
        {note.coachId && <CoachLink coach={note.coachId} />}
      </Card>
    ));
}

export function DefinitionsSection({ topic }: Props): ReactElement {
  const level = useAppSelector(selectCourseLevel);
  const terms = useContent()
    .listTerms()
    .filter(term => term.topicId === topic.id && isInCourse(term, level));
  const shownTerms = useFirstScreenful(terms);
  return (
    <ListCard>
      {shownTerms.map(term => (
        <Stack key={term.id} gap="xs" style={styles.entry}>
          <EntryTitle title={term.term} tags={term} />
          <RichText colour="textMuted">{term.definition}</RichText>
        </Stack>
      ))}
    </ListCard>
  );
}

export function SymbolsSection({ topic }: Props): ReactElement {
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

export function PracticalsSection({ topic }: Props): ReactElement {
  const practicals = useCourseNotes('practical');
  const ownPracticals = practicals.filter(note => note.topicId === topic.id);
  if (ownPracticals.length > 0) {
    return (
      <ListCard>
        {ownPracticals.map(note => (
          <NoteRow key={note.id} note={note} />
        ))}
      </ListCard>
    );
  }
  const relatedPracticals = practicals.filter(note =>
    topic.relatedPracticalIds.includes(note.practicalId),
  );
  return (
    <>
      <Callout
        tone="neutral"
        title="No required practical"
        message="This topic has none of its own, but its ideas come up in these."
      />
      <ListCard>
        {relatedPracticals.map(note => (
          <NoteRow key={note.id} note={note} showsTopic />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  entryTitle: { flexShrink: 1 },
  symbol: { minWidth: 84 },
});
