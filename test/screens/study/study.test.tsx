import { screen } from '@testing-library/react-native';
import { changeSettings } from '../../../src/store/settingsSlice';
import { content } from '../../support/content';
import { answerQuestion, getShownQuestion } from '../../support/playQuestions';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

const NOTE_TITLE = 'Hand warmers and cold packs';

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressControl('Study', 'tab');
});

async function openNote() {
  await pressControl('Energy changes');
  await pressControl(NOTE_TITLE);
}

async function searchOnFoundation(query) {
  const courseLevel = { tier: 'foundation', course: 'combined' };
  screen.unmount();
  await renderApp({ prepare: store => store.dispatch(changeSettings({ courseLevel })) });
  await pressControl('Study', 'tab');
  await typeText('Search notes', query);
}

describe('a topic', () => {
  it.each([
    ['Key equations', 'final temperature − initial temperature'],
    ['Definitions', 'Exothermic'],
    ['Symbols and units', 'Kilojoule'],
    ['Required practicals', 'Measuring temperature changes'],
  ])('shows its %s', async (sectionName, expectedText) => {
    await pressControl('Energy changes');

    await pressControl(sectionName, 'radio');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers related practicals when it has none', async () => {
    await pressControl('Quantitative chemistry');

    await pressControl('Required practicals', 'radio');

    expect(screen.getByText('No required practical')).toBeOnTheScreen();
    expect(screen.getByText(/^Practical 2/)).toBeOnTheScreen();
  });
});

describe('a note', () => {
  beforeEach(openNote);

  it('shows its paragraphs without markup', () => {
    expect(screen.getByText(/^Hand warmers use an exothermic change\./)).toBeOnTheScreen();
  });

  it('opens the definition of a key term in place', async () => {
    await pressControl('exothermic', 'link');

    expect(screen.getByText(content.getTerm('exothermic').definition)).toBeOnTheScreen();
  });

  it('leads to the next note of the topic', async () => {
    const notes = content.listNotes().filter(note => note.kind === 'note');
    const nextNote = notes[notes.findIndex(note => note.title === NOTE_TITLE) + 1];

    await pressControl('Next note');

    expect(screen.getByRole('heading', { name: nextNote.title })).toBeOnTheScreen();
  });

  it('asks a question on itself', async () => {
    await pressControl('Try a question');

    expect(content.getNote(getShownQuestion().noteId).title).toBe(NOTE_TITLE);
  });

  it('stores nothing for its question', async () => {
    const rowsBefore = app.memory.getRows();
    await pressControl('Try a question');

    await answerQuestion(true);

    expect(app.memory.getRows()).toEqual(rowsBefore);
  });
});

describe('bookmarks', () => {
  it('start empty', async () => {
    await pressControl('Bookmarks');

    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  });

  it('list a starred note after a restart', async () => {
    await openNote();
    await pressControl(`Bookmark ${NOTE_TITLE}`, 'checkbox');
    await app.restartApp();
    await pressControl('Study', 'tab');

    await pressControl('Bookmarks');

    expect(screen.getByRole('checkbox', { name: `Bookmark ${NOTE_TITLE}` })).toBeChecked();
  });
});

describe('search', () => {
  it('opens a note that it finds', async () => {
    await typeText('Search notes', 'COLD packs');

    await pressControl(NOTE_TITLE);

    expect(screen.getByRole('heading', { name: NOTE_TITLE })).toBeOnTheScreen();
  });

  it('offers the matches that are outside the course', async () => {
    await searchOnFoundation('avogadro');

    await pressControl('Show anyway');

    expect(screen.getAllByRole('button', { name: /Avogadro/ })).not.toHaveLength(0);
  });

  it('opens a note outside the course without offering a question', async () => {
    await searchOnFoundation('avogadro');
    await pressControl('Show anyway');

    await pressControl(content.getNote('the-mole').title);

    expect(screen.getByText('Not in your course')).toBeOnTheScreen();
    expect(screen.queryByText('Try a question')).not.toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await typeText('Search notes', 'phlogiston');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });
});
