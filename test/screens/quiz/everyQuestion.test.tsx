import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { ContentProvider } from '../../../src/providers/ContentProvider';
import { ServicesProvider } from '../../../src/providers/ServicesProvider';
import { AnswerInput } from '../../../src/screens/quiz/AnswerInput';
import { QuestionPrompt } from '../../../src/screens/quiz/QuestionPrompt';
import { content } from '../../support/content';
import { createDevice } from '../../support/createDevice';

const TEMPLATE_SEED = 1;
const services = createFakeServices(createDevice().services);

function renderQuestion(question) {
  render(
    <GestureHandlerRootView>
      <ServicesProvider value={services}>
        <ContentProvider value={content}>
          <QuestionPrompt question={question} />
          <AnswerInput
            question={question}
            shuffleSeed="test"
            draft={null}
            answer={undefined}
            onDraftChange={jest.fn()}
          />
        </ContentProvider>
      </ServicesProvider>
    </GestureHandlerRootView>,
  );
}

function hasEveryControl(question) {
  switch (question.type) {
    case 'mcq':
      return screen.queryAllByRole('radio').length === question.options.length;
    case 'numeric':
      return screen.queryByLabelText('Your answer') !== null;
    case 'ordering':
      return screen.queryAllByRole('checkbox').length === question.correct.length;
  }
}

it.each(content.topics.map(topic => topic.id))(
  'renders the prompt and the input of every question and template in %s',
  topicId => {
    const questionIds = content
      .listQuestionSummaries()
      .filter(summary => summary.topicId === topicId)
      .map(({ id, isTemplate }) => (isTemplate ? `${id}:${TEMPLATE_SEED}` : id));

    const renderedIds = questionIds.filter(questionId => {
      const question = content.getQuestion(questionId);
      renderQuestion(question);
      const isRendered =
        screen.queryByTestId(`question-${questionId}`) && hasEveryControl(question);
      screen.unmount();
      return isRendered;
    });

    expect(renderedIds).not.toEqual([]);
    expect(renderedIds).toEqual(questionIds);
  },
);
