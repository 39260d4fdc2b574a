import { replaceOutOfCourseQuestions } from '../helpers/course/replaceOutOfCourseQuestions';
import { ATTEMPT_SLOTS } from '../helpers/quiz/attemptState';
import type { ClassQuiz } from '../types/classCode';
import type { CourseLevel } from '../types/course';
import { changeQuestions } from './finishThunks';
import { changeSettings } from './settingsSlice';
import { startQuestions } from './startThunks';
import type { AppThunk } from './storeTypes';

/** Also fits the rest of any paused attempt to `level`. A class quiz stays as the teacher set it. */
export function changeCourseLevel(level: CourseLevel): AppThunk {
  return (dispatch, getState, { content }) => {
    const { activeAttempts, review } = getState();
    for (const slot of ATTEMPT_SLOTS) {
      const attempt = activeAttempts[slot];
      if (attempt && attempt.source.kind !== 'classCode') {
        const context = { content, level, cards: review.cards };
        const questionIds = replaceOutOfCourseQuestions(attempt, context);
        dispatch(changeQuestions(slot, questionIds));
      }
    }
    dispatch(changeSettings({ courseLevel: level, isCoursePromptDismissed: true }));
  };
}

export function startClassQuiz({ topicId, code, questionIds }: ClassQuiz): AppThunk {
  return startQuestions({ kind: 'classCode', topicId, code }, questionIds);
}
