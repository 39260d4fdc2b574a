import type { Bounce } from '../../../types/rates';

/** The fraction of the cycle for which a successful collision stays visible. */
const FLASH_DURATION = 0.05;

type Track<Value> = { inputRange: number[]; outputRange: Value[] };

type Keyframes = {
  x: Track<number>;
  y: Track<number>;
  heading: Track<string>;
  flash: Track<number>;
};

function createTrack<Value>(allFrames: [number, Value][]): Track<Value> {
  // iOS's native driver divides by the first interval's length at time 0, so it must not be empty.
  const frames = allFrames.filter((_frame, index) => allFrames[index + 1]?.[0] !== 0);
  return {
    inputRange: frames.map(([time]) => time),
    outputRange: frames.map(([, value]) => value),
  };
}

function listHeadingFrames(bounces: readonly Bounce[]): [number, string][] {
  return bounces.flatMap((start, index): [number, string][] => {
    const end = bounces[index + 1];
    if (!end) {
      return [];
    }
    const heading = `${Math.round((Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI)}deg`;
    return [
      [start.time, heading],
      [end.time, heading],
    ];
  });
}

/** A flash appears just before its collision and fades, ending early if another one follows. */
function listFlashFrames(bounces: readonly Bounce[]): [number, number][] {
  const times = bounces.filter(({ outcome }) => outcome === 'successful').map(({ time }) => time);
  const frames: [number, number][] = [[0, 0]];
  let lastEnd = 0;
  times.forEach((time, index) => {
    const start = Math.max(lastEnd, time - FLASH_DURATION / 20);
    lastEnd = Math.min(time + FLASH_DURATION, times[index + 1] ?? 1);
    frames.push([start, 0], [time, 1], [(time + lastEnd) / 2, 1], [lastEnd, 0]);
  });
  return [...frames, [1, 0]];
}

/** Converts a path to interpolation ranges over the cycle. `scale` is points per scene unit. */
export function createKeyframes(bounces: readonly Bounce[], scale: number): Keyframes {
  return {
    x: createTrack(bounces.map(({ time, x }) => [time, x * scale])),
    y: createTrack(bounces.map(({ time, y }) => [time, y * scale])),
    heading: createTrack(listHeadingFrames(bounces)),
    flash: createTrack(listFlashFrames(bounces)),
  };
}
