import { fireEvent, screen } from '@testing-library/react-native';
import { changeSettings } from '../../../src/store/settingsSlice';
import { content } from '../../support/content';
import { pressControl, renderApp } from '../../support/renderApp';

async function openGuide(title, settings = {}) {
  await renderApp({ prepare: store => store.dispatch(changeSettings(settings)) });
  await pressControl('Exam Skills');
  await pressControl(title);
}

it('pages through every guide with no markup left on screen', async () => {
  const skills = content.listExamSkills();
  await openGuide(skills[0].title);

  for (const skill of skills) {
    expect(screen.getByRole('heading', { name: skill.title })).toBeOnTheScreen();
    expect(screen.queryByText(/\*\*|\[\[|```|^> /)).toBeNull();
    await pressControl('Next guide');
  }
});

it('ticks an item of the 6-mark checklist', async () => {
  await openGuide('The 6-mark checklist');

  await pressControl('I covered every part of the question.', 'checkbox');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
});

it('reveals the level of a sample answer after its comments in presentation mode', async () => {
  await openGuide('One question, three answers', { presentationMode: true });
  expect(screen.queryByText('Level 1')).toBeNull();

  for (let pressCount = 0; pressCount < 3; pressCount++) {
    fireEvent.press(screen.getAllByRole('button', { name: 'Show next comment' })[0]);
  }

  expect(screen.getByRole('heading', { name: 'Level 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Level 2' })).toBeNull();
});

it('omits Higher advice for a Foundation learner', async () => {
  await openGuide('Words that win marks', {
    courseLevel: { tier: 'foundation', course: 'separate' },
  });

  expect(screen.getByText('Reactions')).toBeOnTheScreen();
  expect(screen.queryByText('Higher tier only')).toBeNull();
});
