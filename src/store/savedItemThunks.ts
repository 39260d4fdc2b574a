import type { CoachSession } from '../types/learnerData';
import { addBookmark, removeBookmark } from './bookmarksSlice';
import { addCoachSession } from './coachSessionsSlice';
import { selectIsBookmarked } from './selectors';
import type { AppThunk } from './storeTypes';

export function toggleBookmark(noteId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    if (selectIsBookmarked(getState(), noteId)) {
      dispatch(removeBookmark(noteId));
    } else {
      const createdAt = services.clock.getCurrentTime().getTime();
      dispatch(addBookmark({ id: services.idGenerator.createId(), noteId, createdAt }));
    }
  };
}

export function saveCoachSession(session: Omit<CoachSession, 'id' | 'savedAt'>): AppThunk {
  return (dispatch, _getState, { services }) => {
    const savedAt = services.clock.getCurrentTime().getTime();
    dispatch(addCoachSession({ ...session, id: services.idGenerator.createId(), savedAt }));
  };
}
