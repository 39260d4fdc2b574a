import type { ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { ListCard } from '../../../components/ListCard';
import { useCourseNotes } from '../../../providers/useCourseNotes';
import type { Topic } from '../../../types/course';
import { NoteRow } from '../NoteRow';

export function PracticalsSection({ topic }: { topic: Topic }): ReactElement {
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
