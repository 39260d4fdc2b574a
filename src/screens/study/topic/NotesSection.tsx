import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { useFirstScreenful } from '../../../components/useFirstScreenful';
import { useCourseNotes } from '../../../providers/useCourseNotes';
import type { Topic } from '../../../types/course';
import { NoteRow } from '../NoteRow';

const VISIBLE_ROW_COUNT = 4;

export function NotesSection({ topic }: { topic: Topic }): ReactElement[] {
  const notes = useFirstScreenful(
    useCourseNotes('note').filter(note => note.topicId === topic.id),
    VISIBLE_ROW_COUNT,
  );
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
