import type { Clock } from '../../src/types/services';

type FakeClock = Clock & { setTime(time: Date | string | number): void };

/** Runs at normal speed from `startTime`. A string without an offset is local time. */
export function createFakeClock(startTime: Date | string | number): FakeClock {
  let offsetMs = 0;
  const clock: FakeClock = {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
  clock.setTime(startTime);
  return clock;
}
