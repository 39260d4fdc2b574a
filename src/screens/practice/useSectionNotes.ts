import { isInCourse } from '../../helpers/course/isInCourse';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { selectCourseLevel } from '../../store/selectors';
import type { Note } from '../../types/notes';

/** The notes of one section that are in the learner's course, in reading order. */
export function useSectionNotes(specRef: string): Note[] {
  const level = useAppSelector(selectCourseLevel);
  return useContent()
    .listNotes()
    .filter(note => note.specRef === specRef && note.kind === 'note' && isInCourse(note, level));
}
