import { EXAM_SKILL_JOURNEYS } from './examSkillJourneys';
import { HOME_JOURNEYS } from './homeJourneys';
import type { Journey } from './journey';
import { LAUNCH_JOURNEYS } from './launchJourneys';
import { PRACTICE_JOURNEYS } from './practiceJourneys';
import { PROGRESS_JOURNEYS } from './progressJourneys';
import { QUANTITY_COACH_JOURNEYS } from './quantityCoachJourneys';
import { QUIZ_JOURNEYS } from './quizJourneys';
import { SETTINGS_JOURNEYS } from './settingsJourneys';
import { STUDY_JOURNEYS } from './studyJourneys';
import { TOOL_JOURNEYS } from './toolJourneys';

/** Every screen and sheet in each of its states, for screenshots and accessibility checks. */
export const TOUR: Journey[] = [
  ...LAUNCH_JOURNEYS,
  ...HOME_JOURNEYS,
  ...STUDY_JOURNEYS,
  ...EXAM_SKILL_JOURNEYS,
  ...PRACTICE_JOURNEYS,
  ...QUIZ_JOURNEYS,
  ...PROGRESS_JOURNEYS,
  ...SETTINGS_JOURNEYS,
  ...QUANTITY_COACH_JOURNEYS,
  ...TOOL_JOURNEYS,
];
