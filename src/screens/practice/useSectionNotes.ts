import { useCourseNotes } from '../../providers/useCourseNotes';
import type { Note } from '../../types/notes';

/** The notes of one section that are in the learner's course, in reading order. */
export function useSectionNotes(specRef: string): Note[] {
  return useCourseNotes('note').filter(note => note.specRef === specRef);
}
