import type { CourseLevel } from '../../types/course';
import type { GlossaryTerm } from '../../types/notes';
import { isInCourse } from '../course/isInCourse';
import { foldText } from '../search/searchText';

export type LetterGroup = { letter: string; terms: GlossaryTerm[] };

/** Sorts the terms of a course from A to Z, ignoring case and treating a hyphen as a space. */
export function groupTermsByLetter(terms: GlossaryTerm[], level: CourseLevel): LetterGroup[] {
  // On Android, Hermes calls into Java for every localeCompare, so plain keys are compared instead.
  const entries = terms
    .filter(term => isInCourse(term, level))
    .map(term => ({ term, sortKey: foldText(term.term).replaceAll('-', ' ') }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  const groups: LetterGroup[] = [];
  for (const { term, sortKey } of entries) {
    const letter = sortKey.charAt(0).toUpperCase();
    const lastGroup = groups.at(-1);
    if (lastGroup?.letter === letter) {
      lastGroup.terms.push(term);
    } else {
      groups.push({ letter, terms: [term] });
    }
  }
  return groups;
}
