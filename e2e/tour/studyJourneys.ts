import { listFencedBlocks } from '../../src/helpers/notes/fencedBlocks';
import { content } from '../support/previewActions';
import type { Journey } from './journey';
import {
  goBack,
  openNote,
  openTab,
  pressButton,
  pressFirst,
  pressRadio,
  typeQuery,
  waitForText,
} from './steps';

const PRACTICAL_NOTE_ID = content.listNotes().find(note => note.kind === 'practical')?.id ?? '';
const WORKED_EXAMPLE_NOTE_ID =
  content
    .listNotes()
    .find(note => listFencedBlocks(note.body).some(({ name }) => name === 'example'))?.id ?? '';

export const STUDY_JOURNEYS: Journey[] = [
  {
    parameters: { learner: 'regular' },
    scenes: {
      'study-topics': [openTab('Study'), waitForText('Paper 2')],
      'study-bookmarks': [pressButton('Bookmarks')],
      'study-topic-notes': [goBack(), pressButton('Chemical changes')],
      'study-topic-equations': [pressRadio('Key equations')],
      'study-topic-definitions': [pressRadio('Definitions')],
      'study-topic-symbols': [pressRadio('Symbols and units')],
      'study-topic-practicals': [pressRadio('Required practicals')],
      'study-search-results': [goBack(), typeQuery('Search notes', 'electrolysis')],
      'study-search-empty': [typeQuery('Search notes', 'xyzzy'), waitForText('Nothing found')],
    },
  },
  {
    scenes: {
      'study-bookmarks-empty': [
        openTab('Study'),
        pressButton('Bookmarks'),
        waitForText('No bookmarks yet'),
      ],
      'study-topic-no-practical': [
        goBack(),
        pressButton('Atomic structure'),
        pressRadio('Required practicals'),
      ],
      'study-note': [
        goBack(),
        pressButton('Energy changes'),
        pressButton(/^Hand warmers and cold packs/),
      ],
      'study-term-sheet': [pressFirst('link')],
    },
  },
  {
    scenes: {
      'study-note-practical': [openNote(PRACTICAL_NOTE_ID)],
      'study-note-worked-example': [goBack(), openNote(WORKED_EXAMPLE_NOTE_ID)],
    },
  },
  {
    parameters: { learner: 'teacher' },
    scenes: {
      'study-note-presentation': [openNote(WORKED_EXAMPLE_NOTE_ID)],
      'study-note-figure-presentation': [goBack(), openNote(PRACTICAL_NOTE_ID)],
      'study-term-sheet-presentation': [pressFirst('link')],
    },
  },
  {
    scenes: {
      'study-search-outside-course': [
        pressButton(/^Settings/),
        pressButton('My course'),
        pressRadio('Combined'),
        goBack(),
        goBack(),
        openTab('Study'),
        typeQuery('Search notes', 'nanoparticle risks'),
        waitForText('Not in your course'),
      ],
      'study-note-outside-course': [
        pressButton('Show anyway'),
        pressFirst('button', /nanoparticle/i),
        waitForText('Not in your course'),
      ],
    },
  },
  {
    parameters: { fault: 'missing' },
    scenes: {
      'study-note-missing': [openNote(PRACTICAL_NOTE_ID), waitForText('Note not found')],
    },
  },
  {
    scenes: {
      'glossary-list': [pressButton('Glossary')],
      'glossary-search-empty': [typeQuery('Search terms', 'xyzzy'), waitForText('Nothing found')],
      'glossary-search-results': [typeQuery('Search terms', 'limewater')],
      'glossary-term-sheet': [pressButton(/^Limewater/)],
    },
  },
];
