import type { ComponentProps, ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Feedback } from './Feedback';

/** Feedback that sits in the page, where a panel would hide too much of the question. */
export function FeedbackCard(props: ComponentProps<typeof Feedback>): ReactElement {
  return (
    <Card colour={props.answer.correct ? 'successSurface' : 'errorSurface'}>
      <Feedback {...props} />
    </Card>
  );
}
