import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { ContentProvider } from './providers/ContentProvider';
import { CurrentDateProvider } from './providers/CurrentDateProvider';
import { ReminderProvider } from './providers/ReminderProvider';
import { ServicesProvider } from './providers/ServicesProvider';
import { StoreProvider } from './providers/StoreProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { LoadingScreen } from './screens/launch/LoadingScreen';
import { RecoveryScreen } from './screens/launch/RecoveryScreen';
import type { Content } from './types/content';
import type { Services } from './types/services';

type Props = { services: Services; content: Content };

/** The entry point supplies the services, the content and the safe-area insets. */
export function App({ services, content }: Props): ReactElement {
  const [recoveryCount, setRecoveryCount] = useState(0);
  return (
    <GestureHandlerRootView>
      <ServicesProvider value={services}>
        <ContentProvider value={content}>
          <StoreProvider fallback={<LoadingScreen />}>
            <ThemeProvider>
              <CurrentDateProvider>
                <ReminderProvider>
                  <ErrorBoundary
                    key={recoveryCount}
                    fallback={
                      <RecoveryScreen onRecover={() => setRecoveryCount(recoveryCount + 1)} />
                    }
                  >
                    {/* The quiz may be what failed, so recovery starts from Home. */}
                    <RootNavigator resumesQuiz={recoveryCount === 0} />
                  </ErrorBoundary>
                </ReminderProvider>
              </CurrentDateProvider>
            </ThemeProvider>
          </StoreProvider>
        </ContentProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}
