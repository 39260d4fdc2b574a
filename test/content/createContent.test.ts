import { CONTENT_FILES } from '../../src/content/contentFiles';
import { createContent } from '../../src/content/createContent';

function createObservedContent() {
  const evaluatedSpecRefs = [];
  const loaders = Object.entries(CONTENT_FILES.questions).map(([specRef, loadQuestions]) => [
    specRef,
    () => {
      evaluatedSpecRefs.push(specRef);
      return loadQuestions();
    },
  ]);
  return {
    content: createContent({ ...CONTENT_FILES, questions: Object.fromEntries(loaders) }),
    evaluatedSpecRefs,
  };
}

it('lists every question without evaluating a question file', () => {
  const { content, evaluatedSpecRefs } = createObservedContent();

  expect(content.listQuestionSummaries().length).toBeGreaterThan(1000);
  expect(evaluatedSpecRefs).toEqual([]);
});

it('evaluates only the file of the requested question', () => {
  const { content, evaluatedSpecRefs } = createObservedContent();

  expect(content.getQuestion('4.5.1.1-01').id).toBe('4.5.1.1-01');
  expect(evaluatedSpecRefs).toEqual(['4.5.1.1']);
});

it.each(['4.5.1.1-99', 'removed-template:7', ''])(
  'has no question for the unknown id "%s"',
  questionId => {
    expect(createContent(CONTENT_FILES).getQuestion(questionId)).toBeUndefined();
  },
);
