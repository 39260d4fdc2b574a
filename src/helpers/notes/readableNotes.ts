import type { CourseLevel } from '../../types/course';
import type { Note } from '../../types/notes';
import { removeFencedBlocks } from './fencedBlocks';
import { getPlainText } from './inlineMarkup';

/** Study text with formulae is read slowly. */
const CHARACTERS_PER_MINUTE = 650;

/** Notes and practicals open in the reader. Equations and symbols do not. */
export function isReadableNote(note: Note): boolean {
  return note.kind === 'note' || note.kind === 'practical';
}

/** Removes the Higher and separate-only blocks that a learner at `level` is not examined on. */
export function filterBodyForCourse(body: string, level: CourseLevel): string {
  return removeFencedBlocks(body, [
    ...(level.tier === 'higher' ? [] : ['higher']),
    ...(level.course === 'separate' ? [] : ['separate']),
  ]);
}

/** The words of a body on one line, without markup or figure ids. */
export function getReadableText(body: string, level: CourseLevel): string {
  const text = removeFencedBlocks(filterBodyForCourse(body, level), ['figure']);
  return getPlainText(text)
    .replace(/^## (.+)/gm, '$1:')
    .replace(/(?:^|\n)(?:```\w*|- |\d+\. |\n)*/g, ' ')
    .replace(/ {2,}/g, ' ')
    .trim();
}

export function estimateReadingMinutes(note: Note): number {
  return Math.ceil(note.body.length / CHARACTERS_PER_MINUTE);
}
