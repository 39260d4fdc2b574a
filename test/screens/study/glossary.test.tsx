import { fireEvent, screen } from '@testing-library/react-native';
import { changeSettings } from '../../../src/store/settingsSlice';
import { content } from '../../support/content';
import { advanceTime, pressControl, renderApp, typeText } from '../../support/renderApp';

async function openGlossary(options) {
  await renderApp(options);
  await pressControl('Glossary');
}

it('shows a definition and opens its topic', async () => {
  await openGlossary();

  await pressControl('Abundance');
  await pressControl(/Open the topic/);

  expect(
    screen.getByRole('heading', { name: content.getTopic('atomic-structure').title }),
  ).toBeOnTheScreen();
});

it('renders only the first rows on opening', async () => {
  await openGlossary();

  expect(screen.getByRole('button', { name: 'Acid' })).toBeOnTheScreen();
  expect(screen.queryByText('Battery')).toBeNull();
});

it('highlights the letter that the list has scrolled to', async () => {
  await openGlossary();

  fireEvent.scroll(screen.getByTestId('glossary-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 8000 },
      contentSize: { width: 390, height: 60000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });
  await advanceTime(300);

  expect(screen.getByRole('radio', { name: /Jump to [BC]/, checked: true })).toBeOnTheScreen();
});

it('highlights one of the last letters after a scroll straight to the end', async () => {
  await openGlossary();
  const { data } = screen.getByTestId('glossary-list').props;
  const height = data.at(-1).offset + data.at(-1).height;

  fireEvent.scroll(screen.getByTestId('glossary-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: height - 600 },
      contentSize: { width: 390, height },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });
  await advanceTime(300);

  expect(screen.getByRole('radio', { name: /Jump to [V-Z]/, checked: true })).toBeOnTheScreen();
});

it('finds a term from an American spelling with stray spaces', async () => {
  await openGlossary();

  await typeText('Search terms', '  SULPHUR dioxide ');

  expect(screen.getByText('Sulfur dioxide')).toBeOnTheScreen();
});

it('offers the full list when nothing matches', async () => {
  await openGlossary();

  await typeText('Search terms', 'phlogiston');
  await pressControl('Show all terms');

  expect(screen.getByRole('button', { name: 'Acid' })).toBeOnTheScreen();
});

it('shows a term outside the course only on request', async () => {
  const courseLevel = { tier: 'foundation', course: 'combined' };
  await openGlossary({ prepare: store => store.dispatch(changeSettings({ courseLevel })) });

  await typeText('Search terms', 'phytomining');
  expect(screen.getByText('Not in your course')).toBeOnTheScreen();
  await pressControl('Show anyway');

  expect(screen.getByRole('button', { name: /^Phytomining/ })).toBeOnTheScreen();
});
