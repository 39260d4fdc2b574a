import type { ReactElement } from 'react';
import type { AnswerInputProps } from './answerInputProps';
import { MultipleChoiceInput } from './MultipleChoiceInput';
import { NumericInput } from './NumericInput';
import { OrderingInput } from './OrderingInput';

export function AnswerInput({ question, ...inputProps }: AnswerInputProps): ReactElement {
  switch (question.type) {
    case 'mcq':
      return <MultipleChoiceInput question={question} {...inputProps} />;
    case 'numeric':
      return <NumericInput question={question} {...inputProps} />;
    case 'ordering':
      return <OrderingInput question={question} {...inputProps} />;
  }
}
