import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { ChallengeScreen } from '../screens/challenge/ChallengeScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { StudyScreen } from '../screens/study/StudyScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import type { TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';
import { useAttemptExpiry } from './useAttemptExpiry';
import { useReminderPress } from './useReminderPress';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_SCREENS = [
  { name: 'Home', component: HomeScreen },
  { name: 'Study', component: StudyScreen },
  { name: 'Practice', component: PracticeScreen },
  { name: 'Challenge', component: ChallengeScreen },
  { name: 'Tools', component: ToolsScreen },
] as const;

/**
 * The tabs mount after Home, so switching to one has nothing to render. They mount one at a time,
 * because the deferred part of a screen that opens meanwhile waits for the render in progress.
 */
function useMountedTabCount(): number {
  const [count, setCount] = useState(1);
  useEffect(() => {
    if (count < TAB_SCREENS.length) {
      startTransition(() => setCount(count + 1));
    }
  }, [count]);
  return count;
}

export function TabNavigator(): ReactElement {
  useAttemptExpiry();
  const mountedCount = useMountedTabCount();
  useReminderPress();
  return (
    <Tabs.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TAB_SCREENS.map((screen, index) => (
        <Tabs.Screen key={screen.name} {...screen} options={{ lazy: index >= mountedCount }} />
      ))}
    </Tabs.Navigator>
  );
}
