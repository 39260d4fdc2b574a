import { screen } from '@testing-library/react-native';
import { playAttempt } from '../../../dev/samples/playAttempt';
import { startQuiz } from '../../../src/store/startThunks';
import { content } from '../../support/content';
import { getShownQuestion } from '../../support/playQuestions';
import { pressControl, renderApp } from '../../support/renderApp';

const [SECURE_SECTION, WEAK_SECTION, NEW_SECTION] =
  content.getTopic('energy').subtopics[0].sections;

beforeEach(async () => {
  await renderApp({
    prepare({ dispatch }) {
      for (const [{ specRef, title }, results] of [
        [SECURE_SECTION, [true, true, true]],
        [WEAK_SECTION, [true, false]],
      ]) {
        const source = { kind: 'selection', topicId: 'energy', title };
        dispatch(startQuiz(source, { specRefs: [specRef] }, results.length));
        dispatch(playAttempt('quiz', results));
      }
    },
  });
  await pressControl('Energy changes');
  await pressControl('1 of 5 sections secure · 1 to work on');
});

it('shows the status of each section', () => {
  const getRow = section => screen.getByRole('button', { name: section.title });

  expect(getRow(SECURE_SECTION)).toHaveTextContent(/Secure/);
  expect(getRow(WEAK_SECTION)).toHaveTextContent(/Needs work · 3 to go/);
  expect(getRow(NEW_SECTION)).toHaveTextContent(/Not started/);
});

it('links a section to its note and to its questions', async () => {
  const note = content
    .listNotes()
    .find(({ kind, specRef }) => kind === 'note' && specRef === WEAK_SECTION.specRef);

  await pressControl(WEAK_SECTION.title);
  expect(screen.getByRole('heading', { name: note.title })).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl(`Quiz on ${WEAK_SECTION.title}`);
  await pressControl('Start quiz');

  expect(getShownQuestion().specRef).toBe(WEAK_SECTION.specRef);
});
