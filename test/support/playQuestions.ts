import { fireEvent, screen } from '@testing-library/react-native';
import { createAnswer } from '../../dev/samples/playAttempt';
import { getPlainText } from '../../src/helpers/notes/inlineMarkup';
import { formatForSpeech } from '../../src/helpers/text/getSpokenText';
import { content } from './content';
import { pressControl, typeText } from './renderApp';

export function getSpokenName(text) {
  return formatForSpeech(getPlainText(text));
}

export function getShownQuestion() {
  return content.getQuestion(
    screen.getByTestId(/^question-/).props.testID.replace('question-', ''),
  );
}

export function listControlNames(role) {
  return screen.getAllByRole(role).map(control => control.props.accessibilityLabel);
}

export async function chooseUnit(unit) {
  await pressControl(/^Unit:/);
  await pressControl(unit, 'radio');
}

function arrangeItems(items) {
  // The first swap always moves something, so Check is enabled even if the target is the start order.
  [0, 1].forEach(index => fireEvent.press(screen.getAllByRole('checkbox')[index]));
  items.forEach((item, targetIndex) => {
    const index = listControlNames('checkbox').findIndex(
      name => name.slice('1: '.length) === getSpokenName(item),
    );
    [index, targetIndex].forEach(pressedIndex =>
      fireEvent.press(screen.getAllByRole('checkbox')[pressedIndex]),
    );
  });
}

/** Enters a right or wrong answer to the question on screen, and checks it. */
export async function answerQuestion(isCorrect) {
  const question = getShownQuestion();
  const answer = createAnswer(question, isCorrect);
  if (question.type === 'mcq') {
    fireEvent.press(
      screen.getAllByRole('radio')[listControlNames('radio').indexOf(getSpokenName(answer))],
    );
  } else if (question.type === 'ordering') {
    arrangeItems(answer);
  } else {
    await typeText('Your answer', String(answer.value));
    if (answer.unit) {
      await chooseUnit(answer.unit);
    }
  }
  await pressControl('Check');
}

/** Answers one question for each of `results`, moving on after each. */
export async function playQuestions(results) {
  for (const isCorrect of results) {
    await answerQuestion(isCorrect);
    await pressControl(/^(Next|See results)$/);
  }
}
