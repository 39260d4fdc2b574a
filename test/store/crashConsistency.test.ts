import fc from 'fast-check';
import { answerQuestions } from '../../dev/samples/playAttempt';
import { resetLearnerData } from '../../src/store/events';
import { finishAttempt } from '../../src/store/finishThunks';
import { toggleBookmark } from '../../src/store/savedItemThunks';
import { changeSettings } from '../../src/store/settingsSlice';
import { openChallenge } from '../../src/store/startThunks';
import { createDevice, waitForStorage } from '../support/createDevice';
import { getLearnerData, startTopicQuiz } from '../support/storeActions';

const ACTIONS = {
  startQuiz: store => startTopicQuiz(store, 2),
  answerQuiz: store => store.dispatch(answerQuestions('quiz', [true, false])),
  finishQuiz: store => store.dispatch(finishAttempt('quiz')),
  openChallenge: store => store.dispatch(openChallenge()),
  answerChallenge: store => store.dispatch(answerQuestions('challenge', [true, true, false])),
  finishChallenge: store => store.dispatch(finishAttempt('challenge')),
  toggleBookmark: store => store.dispatch(toggleBookmark('note')),
  changeSettings: store => store.dispatch(changeSettings({ displayDp: 3 })),
  reset: store => store.dispatch(resetLearnerData()),
};

/** `microtaskCount` varies how far a commit has got when the next action arrives. */
const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  isWriteFailing: fc.nat(3).map(value => value === 0),
  microtaskCount: fc.nat(12),
});

async function replaySteps(steps) {
  const device = createDevice();
  const store = await device.launchStore();
  const liveStates = [getLearnerData(store)];
  const committedRows = [];
  store.subscribe(() => liveStates.push(getLearnerData(store)));
  const { setMany } = device.memory;
  device.memory.setMany = async rows => {
    await setMany(rows);
    committedRows.push(device.memory.getRows());
  };

  for (const { action, isWriteFailing, microtaskCount } of steps) {
    device.faults.shouldFailWrite = () => isWriteFailing;
    ACTIONS[action](store);
    for (let index = 0; index < microtaskCount; index += 1) {
      await undefined;
    }
  }
  device.faults.shouldFailWrite = undefined;
  await waitForStorage(store);
  return { liveStates, committedRows, finalRows: device.memory.getRows() };
}

async function restartFrom(rows) {
  return getLearnerData(await createDevice({ rows }).launchStore());
}

const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 40 });

it('restarts from every committed state into a state that the learner really had', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { liveStates, committedRows } = await replaySteps(steps);

      for (const rows of committedRows) {
        expect(liveStates).toContainEqual(await restartFrom(rows));
      }
    }),
    { numRuns: 40 },
  );
});

it('loses nothing once a write succeeds again', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { liveStates, finalRows } = await replaySteps(steps);

      expect(await restartFrom(finalRows)).toEqual(liveStates.at(-1));
    }),
    { numRuns: 40 },
  );
});
