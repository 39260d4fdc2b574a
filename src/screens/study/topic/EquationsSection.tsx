import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { RichText } from '../../../components/RichText';
import { useCourseNotes } from '../../../providers/useCourseNotes';
import type { Topic } from '../../../types/course';
import { CoachLink } from '../CoachLink';
import { EquationBox } from '../EquationBox';
import { EntryTitle } from './EntryTitle';

export function EquationsSection({ topic }: { topic: Topic }): ReactElement[] {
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
