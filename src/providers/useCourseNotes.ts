import { isInCourse } from '../helpers/course/isInCourse';
import { selectCourseLevel } from '../store/selectors';
import type { Note, NoteOfKind } from '../types/notes';
import { useContent } from './ContentProvider';
import { useAppSelector } from './StoreProvider';

/** The notes of one `kind` that are in the learner's course, in reading order. */
export function useCourseNotes<Kind extends Note['kind']>(kind: Kind): NoteOfKind<Kind>[] {
  const level = useAppSelector(selectCourseLevel);
  return useContent()
    .listNotes()
    .filter((note): note is NoteOfKind<Kind> => note.kind === kind && isInCourse(note, level));
}
