import { listFencedBlocks } from '../../src/helpers/notes/fencedBlocks';
import { listKeyTermIds } from '../../src/helpers/notes/inlineMarkup';
import type { ContentRule } from './contentRule';
import type { TopicFiles } from './readContentFiles';

const ID_LISTERS: Record<string, (files: TopicFiles) => string[]> = {
  note: files => files.notes.map(note => note.id),
  term: files => files.terms.map(term => term.id),
  'term name': files => files.terms.map(term => term.term.toLowerCase()),
  figure: files => Object.keys(files.figures),
  question: files => [...files.questions, ...files.writtenQuestions].map(question => question.id),
};

export function listDuplicateIdErrors(
  entityName: string,
  ids: string[],
  allIds: string[],
): string[] {
  return ids
    .filter(id => allIds.indexOf(id) !== allIds.lastIndexOf(id))
    .map(id => `${entityName} "${id}" is defined more than once`);
}

export const findDuplicateIds: ContentRule = (files, allFiles) =>
  Object.entries(ID_LISTERS).flatMap(([entityName, listIds]) =>
    listDuplicateIdErrors(entityName, listIds(files), allFiles.flatMap(listIds)),
  );

/** Checks the key terms and figures of each Markdown body. */
export function listBodyReferenceErrors(
  articles: { id: string; body: string }[],
  allFiles: TopicFiles[],
): string[] {
  const termIds = new Set(allFiles.flatMap(({ terms }) => terms.map(term => term.id)));
  const figureIds = new Set(allFiles.flatMap(({ figures }) => Object.keys(figures)));
  return articles.flatMap(({ id, body }) => [
    ...listKeyTermIds(body)
      .filter(termId => !termIds.has(termId))
      .map(termId => `${id}: unknown term "${termId}"`),
    ...listFencedBlocks(body)
      .filter(block => block.name === 'figure' && !figureIds.has(block.text))
      .map(block => `${id}: unknown figure "${block.text}"`),
  ]);
}

export const findBrokenReferences: ContentRule = (files, allFiles) => {
  const readableNotes = files.notes.filter(
    note => note.kind === 'note' || note.kind === 'practical',
  );
  const noteIds = new Set(readableNotes.map(note => note.id));
  return [
    ...listBodyReferenceErrors(files.notes, allFiles),
    ...[...files.questions, ...files.writtenQuestions]
      .filter(question => !noteIds.has(question.noteId))
      .map(question => `${question.id}: unknown noteId "${question.noteId}"`),
  ];
};

export const findTagMismatches: ContentRule = ({
  topic,
  notes,
  terms,
  questions,
  writtenQuestions,
}) => {
  const sections = topic.subtopics.flatMap(subtopic => subtopic.sections);
  return [...notes, ...terms, ...questions, ...writtenQuestions].flatMap(item => {
    const section = sections.find(({ specRef }) => specRef === item.specRef);
    if (!section || item.topicId !== topic.id) {
      return [
        `${item.id}: topicId ${item.topicId} and specRef ${item.specRef} are not in ${topic.id}`,
      ];
    }
    const note = 'noteId' in item ? notes.find(({ id }) => id === item.noteId) : undefined;
    const isTooWidelyTagged = [section, note].some(
      parent =>
        (parent?.tier === 'higher' && item.tier !== 'higher') ||
        (parent?.course === 'separate' && item.course !== 'separate'),
    );
    return isTooWidelyTagged
      ? [`${item.id}: tier or course is wider than its section's or note's`]
      : [];
  });
};
