import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Dimensions } from 'react-native';
import { getPlainText } from '../../../src/helpers/notes/inlineMarkup';
import { startQuestions } from '../../../src/store/startThunks';
import { content } from '../../support/content';
import {
  answerQuestion,
  chooseUnit,
  getShownQuestion,
  getSpokenName,
  listControlNames,
  playQuestions,
} from '../../support/playQuestions';
import { advanceTime, pressControl, renderApp, typeText } from '../../support/renderApp';

const bank = content.listQuestionSummaries().flatMap(({ id }) => content.getQuestion(id) ?? []);
const multipleChoice = bank.find(({ type, figure }) => type === 'mcq' && !figure);
const ordering = bank.find(({ type, figure }) => type === 'ordering' && !figure);
const numeric = bank.find(({ unit, figure }) => unit === 'g' && !figure);

/** A quiz that is in progress at launch opens straight in the player. */
function renderPlayer(...questions) {
  const questionIds = questions.map(question => question.id);
  return renderApp({
    prepare: store =>
      store.dispatch(startQuestions({ kind: 'topic', topicId: 'energy' }, questionIds)),
  });
}

function getContentText(text) {
  const removeSpacing = value => value.replace(/[\s\u2060]/g, '');
  return screen.getAllByText(getPlainText(text), { normalizer: removeSpacing }).at(-1);
}

describe('multiple choice', () => {
  it('cannot be checked before an option is chosen', async () => {
    await renderPlayer(multipleChoice);

    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  it('explains the chosen wrong option and shows the right one', async () => {
    await renderPlayer(multipleChoice);

    await answerQuestion(false);

    expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
    expect(getContentText(Object.values(multipleChoice.distractorFeedback)[0])).toBeOnTheScreen();
    expect(listControlNames('radio')).toContain(
      `${getSpokenName(multipleChoice.correct)}, correct`,
    );
  });

  it('queues an announcement of the mistake, without the verdict', async () => {
    await renderPlayer(multipleChoice);

    await answerQuestion(false);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      getSpokenName(Object.values(multipleChoice.distractorFeedback)[0]),
      { queue: true },
    );
  });

  it('links its feedback to the note', async () => {
    await renderPlayer(multipleChoice);
    await answerQuestion(true);

    await pressControl('Read the note');

    expect(
      screen.getByRole('heading', { name: content.getNote(multipleChoice.noteId).title }),
    ).toBeOnTheScreen();
  });
});

describe('a numeric answer', () => {
  it('takes the decimal point at the cursor, and moves the cursor past it', async () => {
    await renderPlayer(numeric);
    const field = screen.getByLabelText('Your answer');
    fireEvent(field, 'focus');
    await typeText('Your answer', '125');
    fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });

    await pressControl('Decimal point');

    expect(field).toHaveDisplayValue('1.25');
    expect(field).toHaveProp('selection', { start: 2, end: 2 });
  });

  it('costs no mark when it cannot be read', async () => {
    await renderPlayer(numeric);
    await typeText('Your answer', '1.2.3');

    await pressControl('Check');

    expect(screen.getByText(/decimal point/)).toBeOnTheScreen();
    await answerQuestion(true);
    expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
  });

  it('needs a unit before it is marked', async () => {
    await renderPlayer(numeric);
    await typeText('Your answer', String(numeric.correct));

    await pressControl('Check');

    expect(screen.getByText('Choose a unit for your answer.')).toBeOnTheScreen();
  });

  it('can be entered in standard form with the field’s own keys', async () => {
    await renderPlayer(numeric);
    await typeText('Your answer', String(numeric.correct));
    await pressControl('Times ten to the power');
    await pressControl('Change sign');
    await typeText('Your answer', `${screen.getByLabelText('Your answer').props.value}3`);
    await chooseUnit('kg');

    await pressControl('Check');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
  });

  it('is still there after a rotation', async () => {
    await renderPlayer(numeric);
    await typeText('Your answer', '0.2');
    const portrait = Dimensions.get('window');

    act(() =>
      Dimensions.set({ window: { ...portrait, width: portrait.height, height: portrait.width } }),
    );

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('0.2');
    act(() => Dimensions.set({ window: portrait }));
  });

  it('is still there after a kill', async () => {
    const app = await renderPlayer(numeric);
    await typeText('Your answer', '0.2');

    await app.restartApp();

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('0.2');
  });
});

describe('an ordering question', () => {
  it('cannot be checked before an item has moved', async () => {
    await renderPlayer(ordering);

    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  it('can be solved by tapping alone', async () => {
    await renderPlayer(ordering);

    await answerQuestion(true);

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
  });

  it('shows the right order after a wrong one', async () => {
    await renderPlayer(ordering);

    await answerQuestion(false);

    expect(screen.getByText('The right order')).toBeOnTheScreen();
  });
});

describe('after a kill', () => {
  it('resumes the feedback with the same option order', async () => {
    const app = await renderPlayer(multipleChoice, numeric);
    await answerQuestion(false);
    const optionsBefore = listControlNames('radio');

    await app.restartApp();

    expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
    expect(listControlNames('radio')).toEqual(optionsBefore);
  });

  it('does not pay again for a quiz whose result was showing', async () => {
    const app = await renderPlayer(multipleChoice);
    await playQuestions([true]);

    await app.restartApp();

    expect(screen.getByText('10 XP')).toBeOnTheScreen();
  });
});

it('keeps the feedback on screen after a double tap on Check', async () => {
  await renderPlayer(multipleChoice, numeric);
  fireEvent.press(screen.getAllByRole('radio')[0]);

  fireEvent.press(screen.getByRole('button', { name: 'Check' }));
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  await advanceTime(300);

  expect(getShownQuestion().id).toBe(multipleChoice.id);
});

it('does not call a topic’s first score a new best', async () => {
  await renderPlayer(multipleChoice);

  await playQuestions([true]);

  expect(screen.getByLabelText('Best score: 100%')).toBeOnTheScreen();
});

describe('leaving', () => {
  it('asks first on the system’s back action', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderPlayer(multipleChoice, numeric);

    act(() => void addEventListener.mock.lastCall[1]());

    expect(screen.getByRole('heading', { name: 'Quit this quiz?' })).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await renderPlayer(multipleChoice, numeric);
    await pressControl('Leave');

    await pressControl('Keep going');

    expect(getShownQuestion().id).toBe(multipleChoice.id);
  });

  it('earns no XP', async () => {
    await renderPlayer(multipleChoice, numeric);
    await playQuestions([true]);
    await pressControl('Leave');

    await pressControl('Quit quiz');

    expect(screen.getByText('0 XP')).toBeOnTheScreen();
  });

  it('completes the quiz when every question is answered', async () => {
    await renderPlayer(multipleChoice);
    await answerQuestion(true);

    await pressControl('Leave');

    expect(screen.getByRole('heading', { name: 'Full marks' })).toBeOnTheScreen();
  });
});

describe('the result', () => {
  beforeEach(async () => {
    await renderPlayer(multipleChoice, numeric);
    await playQuestions([true, false]);
  });

  it('opens a wrong answer with its feedback', async () => {
    await pressControl('Review');

    expect(screen.getByRole('heading', { name: 'Answer 2 of 2' })).toBeOnTheScreen();
    expect(getContentText(numeric.anticipatedErrors[0].feedback)).toBeOnTheScreen();
  });

  it('retries only the wrong questions', async () => {
    await pressControl('Retry wrong ones');

    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
    expect(getShownQuestion().id).toBe(numeric.id);
  });
});

describe('prerendering', () => {
  const HIDDEN = { includeHiddenElements: true };

  it('prepares the feedback for a chosen option, and hides it until Check', async () => {
    await renderPlayer(multipleChoice);

    await pressControl(getSpokenName(multipleChoice.correct), 'radio');

    expect(screen.getByText('Correct', HIDDEN)).not.toBeVisible();
  });

  it('announces no mistake before Check', async () => {
    await renderPlayer(multipleChoice);
    AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

    await pressControl(getSpokenName(Object.keys(multipleChoice.distractorFeedback)[0]), 'radio');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
  });

  it('marks the last choice, not the first', async () => {
    await renderPlayer(multipleChoice);
    await pressControl(getSpokenName(multipleChoice.correct), 'radio');

    await answerQuestion(false);

    expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
  });

  it('prepares the next question, and hides it', async () => {
    await renderPlayer(multipleChoice, numeric);

    expect(screen.getByTestId(`question-${numeric.id}`, HIDDEN)).not.toBeVisible();
  });
});
