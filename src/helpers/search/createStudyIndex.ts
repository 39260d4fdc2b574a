import type { CourseLevel } from '../../types/course';
import type { GlossaryTerm, Note } from '../../types/notes';
import { isInCourse } from '../course/isInCourse';
import { getReadableText, listReadableNotes } from '../notes/readableNotes';
import { createSearchEntry, type SearchEntry } from './searchIndex';

export type StudyItem = Note | GlossaryTerm;

export function createStudyIndex(
  notes: Note[],
  terms: GlossaryTerm[],
  level: CourseLevel,
): SearchEntry<StudyItem>[] {
  return [
    ...listReadableNotes(notes, level).map(note =>
      createSearchEntry<StudyItem>(note, note.title, getReadableText(note.body, level)),
    ),
    ...terms
      .filter(term => isInCourse(term, level))
      .map(term => createSearchEntry<StudyItem>(term, term.term, term.definition)),
  ];
}
