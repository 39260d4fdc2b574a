import type { CourseLevel, Topic } from '../../types/course';
import type { GlossaryTerm, Note } from '../../types/notes';
import { getPracticalNumber } from '../course/getPracticalNumber';
import { getReadableText, isReadableNote } from '../notes/readableNotes';
import { createSearchEntry, type SearchEntry } from './searchIndex';

export type StudyItem = Note | GlossaryTerm;

function getKeywords(note: Note, topics: Topic[]): string {
  const topicTitle = topics.find(topic => topic.id === note.topicId)?.title ?? '';
  return note.kind === 'practical'
    ? `${topicTitle} Required practical ${getPracticalNumber(note.practicalId)}`
    : topicTitle;
}

/** Includes items outside the course. A note's text is what the reader shows at `level`. */
export function createStudyIndex(
  { notes = [], terms, topics = [] }: { notes?: Note[]; terms: GlossaryTerm[]; topics?: Topic[] },
  level: CourseLevel,
): SearchEntry<StudyItem>[] {
  return [
    ...notes
      .filter(isReadableNote)
      .map(note =>
        createSearchEntry<StudyItem>(
          note,
          note.title,
          getReadableText(note.body, level),
          getKeywords(note, topics),
        ),
      ),
    ...terms.map(term => createSearchEntry<StudyItem>(term, term.term, term.definition)),
  ];
}
