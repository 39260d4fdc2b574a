import { screen } from '@testing-library/react-native';
import { playAttempt } from '../../../dev/samples/playAttempt';
import { changeSettings } from '../../../src/store/settingsSlice';
import { startQuiz } from '../../../src/store/startThunks';
import { content } from '../../support/content';
import { getShownQuestion, playQuestions } from '../../support/playQuestions';
import { pressControl, renderApp } from '../../support/renderApp';

function renderDayAfterMistake() {
  return renderApp({
    prepare(store, device) {
      const source = { kind: 'selection', topicId: 'energy', title: 'One section' };
      store.dispatch(startQuiz(source, { specRefs: ['4.5.1.2'] }, 2));
      store.dispatch(playAttempt('quiz', [true, false]));
      device.clock.setTime(new Date('2027-01-12T09:00'));
    },
  });
}

it('offers yesterday’s mistake as a review until it is done', async () => {
  await renderDayAfterMistake();

  await pressControl('1 question to review');
  await playQuestions([true]);
  await pressControl('Done');

  expect(screen.getByText('20 XP')).toBeOnTheScreen();
  expect(screen.queryByText(/to review/)).toBeNull();
});

it('suggests a quiz on the section of a mistake', async () => {
  await renderDayAfterMistake();

  await pressControl('Suggested · needs work');
  await pressControl('Start quiz');

  expect(getShownQuestion().specRef).toBe('4.5.1.2');
});

it('suggests only a topic that has been taught', async () => {
  await renderApp({
    prepare: store =>
      store.dispatch(changeSettings({ taughtTopicIds: ['rates', 'energy', 'organic'] })),
  });

  const { title } = content.getTopic('energy').subtopics[0].sections[0];
  expect(screen.getByRole('button', { name: title })).toHaveTextContent(/Suggested · new to you/);
});
