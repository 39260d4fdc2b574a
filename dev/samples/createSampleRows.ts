import { subDays } from 'date-fns/subDays';
import { createSeededRandom } from '../../src/helpers/random/seededRandom';
import { createLearnerStore } from '../../src/store/createLearnerStore';
import { HISTORY_PAGE_SIZE } from '../../src/store/historySlice';
import { createSliceStorage } from '../../src/store/persistence/createSliceStorage';
import { saveCoachSession, toggleBookmark } from '../../src/store/savedItemThunks';
import { selectHistory } from '../../src/store/selectors';
import { changeSettings } from '../../src/store/settingsSlice';
import { openChallenge, startQuiz } from '../../src/store/startThunks';
import type { StoreDependencies } from '../../src/store/storeTypes';
import type { FinishedAttempt } from '../../src/types/attempts';
import type { Content } from '../../src/types/content';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeIdGenerator } from '../fakes/createFakeIdGenerator';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { playAttempt } from './playAttempt';
import { SAMPLE_COACH_SESSIONS } from './sampleCoachSessions';

type SampleLearner = {
  dayCount: number;
  quizzesPerDay: number;
  topicCount: number;
  historySize?: number;
  isPresenting?: boolean;
};

/** Each learner completed the challenge on every one of the last `dayCount` days before today. */
const SAMPLE_LEARNERS: Record<string, SampleLearner> = {
  new: { dayCount: 0, quizzesPerDay: 0, topicCount: 0 },
  regular: { dayCount: 6, quizzesPerDay: 2, topicCount: 8 },
  teacher: { dayCount: 6, quizzesPerDay: 2, topicCount: 8, isPresenting: true },
  attempts3000: { dayCount: 24, quizzesPerDay: 5, topicCount: 10, historySize: 3000 },
  attempts30000: { dayCount: 24, quizzesPerDay: 5, topicCount: 10, historySize: 30_000 },
};

const BOOKMARK_INTERVAL = 45;
const FILLER_INTERVAL_MS = 30 * 60 * 1000;

/** Extends the history backwards with copies, because playing years of quizzes would take minutes. */
async function padHistory(
  services: StoreDependencies['services'],
  newestFirst: FinishedAttempt[],
  historySize: number,
): Promise<void> {
  const oldestTime = newestFirst.at(-1)?.startedAt ?? 0;
  const attempts = Array.from(
    { length: Math.ceil(historySize / newestFirst.length) },
    () => newestFirst,
  )
    .flat()
    .slice(0, historySize)
    .map((attempt, index) => {
      const time = oldestTime - (index - newestFirst.length + 1) * FILLER_INTERVAL_MS;
      return index < newestFirst.length
        ? attempt
        : { ...attempt, id: `copy-${index}`, startedAt: time, finishedAt: time };
    })
    .reverse();
  const pages = Array.from({ length: Math.ceil(historySize / HISTORY_PAGE_SIZE) }, (_, pageIndex) =>
    attempts.slice(pageIndex * HISTORY_PAGE_SIZE, (pageIndex + 1) * HISTORY_PAGE_SIZE),
  );
  const sliceStorage = createSliceStorage(services);
  await sliceStorage.readSlice('history');
  sliceStorage.stageSlice('history', Object.fromEntries(pages.entries()));
  await sliceStorage.commitRows();
}

/** Plays a sample learner's past through the real store, and returns the rows that it stored. */
export async function createSampleRows(
  learnerName: string,
  content: Content,
  now: Date,
): Promise<Record<string, string>> {
  const learner = SAMPLE_LEARNERS[learnerName];
  if (!learner) {
    throw new Error(
      `learnerName ${learnerName} is not one of ${Object.keys(SAMPLE_LEARNERS).join(', ')}`,
    );
  }
  if (learner.dayCount === 0) {
    return {};
  }
  const services = {
    storage: createMemoryStorage(),
    clock: createFakeClock(now),
    idGenerator: createFakeIdGenerator('sample'),
  };
  const { dispatch, getState } = await createLearnerStore({ services, content });
  const random = createSeededRandom('sample');
  const createResults = (count: number, successPct: number): boolean[] =>
    Array.from({ length: count }, () => random.pickInteger(1, 100) <= successPct);

  for (let daysAgo = learner.dayCount; daysAgo > 0; daysAgo -= 1) {
    services.clock.setTime(subDays(now, daysAgo));
    for (let quizIndex = 0; quizIndex < learner.quizzesPerDay; quizIndex += 1) {
      const topicIndex = (daysAgo * learner.quizzesPerDay + quizIndex) % learner.topicCount;
      const topicId = content.topics[topicIndex]?.id ?? 'energy';
      dispatch(startQuiz({ kind: 'topic', topicId }, { topicId }, 10));
      dispatch(playAttempt('quiz', createResults(10, 90 - ((topicIndex * 17) % 50))));
    }
    dispatch(openChallenge());
    dispatch(playAttempt('challenge', createResults(5, 80)));
  }
  content
    .listNotes()
    .filter(note => note.kind === 'note')
    .filter((_, index) => index % BOOKMARK_INTERVAL === 1)
    .forEach(note => dispatch(toggleBookmark(note.id)));
  SAMPLE_COACH_SESSIONS.forEach(session => dispatch(saveCoachSession(session)));
  dispatch(
    changeSettings({
      presentationMode: learner.isPresenting ?? false,
      isCoursePromptDismissed: true,
    }),
  );
  await dispatch((_dispatch, _getState, { retryStorage }) => retryStorage());

  if (learner.historySize) {
    await padHistory(services, selectHistory(getState()), learner.historySize);
  }
  return services.storage.getRows();
}
