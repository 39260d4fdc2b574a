import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { TouchBlocker } from '../components/TouchBlocker';
import { useServices } from '../providers/ServicesProvider';
import { useAppStore } from '../providers/StoreProvider';
import { CoachScreen } from '../screens/tools/CoachScreen';
import { PeriodicTableScreen } from '../screens/tools/periodicTable/PeriodicTableScreen';
import { ChecklistScreen } from '../screens/practice/ChecklistScreen';
import { ClassCodeScreen } from '../screens/practice/ClassCodeScreen';
import { CreateClassCodeScreen } from '../screens/practice/CreateClassCodeScreen';
import { EnterClassCodeScreen } from '../screens/practice/EnterClassCodeScreen';
import { QuizSetupScreen } from '../screens/practice/QuizSetupScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { AnswerReviewScreen } from '../screens/quiz/AnswerReviewScreen';
import { PlayerScreen } from '../screens/quiz/PlayerScreen';
import { ResultScreen } from '../screens/quiz/ResultScreen';
import { SingleQuestionScreen } from '../screens/quiz/SingleQuestionScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MyCourseScreen } from '../screens/settings/MyCourseScreen';
import { WrittenAnswerScreen } from '../screens/quiz/written/WrittenAnswerScreen';
import { WrittenQuestionsScreen } from '../screens/quiz/written/WrittenQuestionsScreen';
import { BookmarksScreen } from '../screens/study/BookmarksScreen';
import { ExamSkillScreen } from '../screens/study/examSkills/ExamSkillScreen';
import { ExamSkillsScreen } from '../screens/study/examSkills/ExamSkillsScreen';
import { GlossaryScreen } from '../screens/study/glossary/GlossaryScreen';
import { NoteScreen } from '../screens/study/NoteScreen';
import { TopicScreen } from '../screens/study/TopicScreen';
import { useTheme } from '../theme/theme';
import type { StackRoutes } from '../types/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** iOS 26 goes back on a swipe from anywhere, which a drag on these screens would trigger. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

const RESUMED_QUIZ_STATE = {
  routes: [{ name: 'Tabs' }, { name: 'Player', params: { slot: 'quiz' } }],
};

export function RootNavigator({ resumesQuiz }: { resumesQuiz: boolean }): ReactElement {
  const { colours, isDark, isMotionReduced } = useTheme();
  const { hideSplashScreen } = useServices();
  const store = useAppStore();
  // Quitting ends a quiz, so one that is in progress at launch was interrupted by a kill.
  const [initialState] = useState(() =>
    resumesQuiz && store.getState().activeAttempts.quiz ? RESUMED_QUIZ_STATE : undefined,
  );
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colours.background } };
  }, [isDark, colours]);

  return (
    <TouchBlocker>
      <NavigationContainer
        theme={navigationTheme}
        initialState={initialState}
        onReady={hideSplashScreen}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Topic" component={TopicScreen} />
          <Stack.Screen name="Note" component={NoteScreen} />
          <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
          <Stack.Screen name="Glossary" component={GlossaryScreen} />
          <Stack.Screen name="ExamSkills" component={ExamSkillsScreen} />
          <Stack.Screen name="ExamSkill" component={ExamSkillScreen} />
          <Stack.Screen name="WrittenQuestions" component={WrittenQuestionsScreen} />
          <Stack.Screen name="WrittenAnswer" component={WrittenAnswerScreen} />
          <Stack.Screen name="QuizSetup" component={QuizSetupScreen} />
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="CreateClassCode" component={CreateClassCodeScreen} />
          <Stack.Screen name="ClassCode" component={ClassCodeScreen} />
          <Stack.Screen name="EnterClassCode" component={EnterClassCodeScreen} />
          <Stack.Screen name="MyCourse" component={MyCourseScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} options={EDGE_SWIPE_OPTIONS} />
          <Stack.Screen name="SingleQuestion" component={SingleQuestionScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="AnswerReview" component={AnswerReviewScreen} />
          <Stack.Screen name="Coach" component={CoachScreen} options={EDGE_SWIPE_OPTIONS} />
          <Stack.Screen name="PeriodicTable" component={PeriodicTableScreen} />
          <Stack.Screen name="Progress" component={ProgressScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </TouchBlocker>
  );
}
