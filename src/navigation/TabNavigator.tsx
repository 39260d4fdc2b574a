import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useIsFirstFrame } from '../components/useIsFirstFrame';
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

export function TabNavigator(): ReactElement {
  useAttemptExpiry();
  // The other tabs mount just after Home's first frame, so switching to one has nothing to render.
  const isFirstFrame = useIsFirstFrame();
  useReminderPress();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, lazy: isFirstFrame }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Study" component={StudyScreen} />
      <Tabs.Screen name="Practice" component={PracticeScreen} />
      <Tabs.Screen name="Challenge" component={ChallengeScreen} />
      <Tabs.Screen name="Tools" component={ToolsScreen} />
    </Tabs.Navigator>
  );
}
