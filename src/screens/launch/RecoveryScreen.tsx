import { useEffect, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../providers/ServicesProvider';

export function RecoveryScreen({ onRecover }: { onRecover(): void }): ReactElement {
  const { hideSplashScreen } = useServices();
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);
  return (
    <Screen>
      <EmptyState
        title="That didn’t go to plan"
        message="Limewater couldn’t show that screen. Your progress is safe."
        actionLabel="Back to Home"
        onAction={onRecover}
      />
    </Screen>
  );
}
