import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { selectHistory, selectOlderPageIndex } from '../../store/selectors';
import { loadOlderHistory } from '../../store/storageThunks';
import type { FinishedAttempt } from '../../types/attempts';

const FAULT_MESSAGES = {
  loaded: undefined,
  corrupt: 'Some older quizzes were damaged, so they are missing here. Your XP is safe.',
  unreadable: 'We couldn’t open your older quizzes. Tap Show more to try again.',
};

type History = { attempts: FinishedAttempt[]; hasOlder: boolean; faultMessage?: string };

/** Reads stored pages until more than `shownCount` attempts are loaded, or all of them. */
export function useHistory(shownCount: number): History {
  const dispatch = useAppDispatch();
  const attempts = useAppSelector(selectHistory);
  const olderPageIndex = useAppSelector(selectOlderPageIndex);
  const [faultMessage, setFaultMessage] = useState<string>();
  useEffect(() => {
    if (olderPageIndex >= 0 && attempts.length <= shownCount) {
      void dispatch(loadOlderHistory()).then(outcome =>
        // A damaged page stays missing, so its message outlasts later reads.
        setFaultMessage(message =>
          message === FAULT_MESSAGES.corrupt ? message : FAULT_MESSAGES[outcome],
        ),
      );
    }
  }, [dispatch, olderPageIndex, attempts.length, shownCount]);
  return { attempts, hasOlder: olderPageIndex >= 0, faultMessage };
}
