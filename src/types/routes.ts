import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AttemptSlot } from './attempts';
import type { CoachId, CoachSetup } from './coachSetup';
import type { TopicId } from './course';
import type { LocalDate } from './dates';

export type TabRoutes = {
  Home: undefined;
  Study: undefined;
  Practice: undefined;
  Challenge: undefined;
  Tools: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Topic: { topicId: TopicId };
  Note: { noteId: string };
  Bookmarks: undefined;
  Glossary: undefined;
  ExamSkills: undefined;
  ExamSkill: { skillId: string };
  /** `specRef` narrows the quiz to one section. */
  QuizSetup: { topicId: TopicId; specRef?: string };
  Player: { slot: AttemptSlot };
  SingleQuestion: { noteId: string };
  Result: { attemptId: string };
  /** `questionId` is the question to open first. */
  AnswerReview: ({ attemptId: string } | { challengeDate: LocalDate }) & { questionId?: string };
  Checklist: { topicId: TopicId };
  CreateClassCode: undefined;
  ClassCode: { code: string };
  EnterClassCode: undefined;
  WrittenQuestions: undefined;
  WrittenAnswer: { questionId: string };
  Coach: { coach: CoachId; setup?: CoachSetup };
  /** Exam mode has no element details and no calculator. */
  PeriodicTable: { isExamMode: boolean };
  Progress: undefined;
  Settings: undefined;
  MyCourse: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** The navigation prop that `useNavigation` returns on any screen, tabs included. */
export type AppNavigation = ScreenProps<keyof StackRoutes>['navigation'];
