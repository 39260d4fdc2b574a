import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MissingAttempt({ onBack }: { onBack(): void }): ReactElement {
  return (
    <Screen header={<Header title="Your answers" onBack={onBack} />}>
      <EmptyState
        title="No answers to show"
        message="This quiz has no saved answers."
        actionLabel="Go back"
        onAction={onBack}
      />
    </Screen>
  );
}
