import type { WrittenQuestion } from '../../types/questions';

type QuestionStyle = WrittenQuestion['style'];

/** A band of a level-of-response mark scheme. Level 0 is an answer with nothing relevant. */
export type MarkLevel = { rank: number; minMark: number; maxMark: number; descriptor: string };

export const MAX_MARK = 6;

const LEVEL_ZERO: MarkLevel = { rank: 0, minMark: 0, maxMark: 0, descriptor: 'Nothing relevant.' };

/** From Level 1 upwards. A style's levels share the marks equally. */
const DESCRIPTORS: Record<QuestionStyle, string[]> = {
  plan: [
    'A few relevant steps. The method would not work.',
    'Most steps are there, but it might not work or the order is faulty.',
    'The method would work. The essential steps are there, in a sensible order.',
  ],
  explain: [
    'Simple statements that are relevant, but stand alone.',
    'Relevant reasons, only partly joined together.',
    'Detailed reasons, joined into a clear chain.',
  ],
  evaluate: [
    'Relevant points that stand alone.',
    'Some linked reasons, perhaps with a simple judgement.',
    'A judgement that follows from a range of correct, linked reasons.',
  ],
  compare: [
    'Some relevant features or differences, but they are listed more than compared.',
    'Relevant features of both, with clear similarities and differences, and their size where there is data.',
  ],
};

/** From the top level down to Level 0. */
export function listLevels(style: QuestionStyle): MarkLevel[] {
  const marksPerLevel = MAX_MARK / DESCRIPTORS[style].length;
  const levels = DESCRIPTORS[style].map((descriptor, index) => ({
    rank: index + 1,
    minMark: index * marksPerLevel + 1,
    maxMark: (index + 1) * marksPerLevel,
    descriptor,
  }));
  return [LEVEL_ZERO, ...levels].reverse();
}

/** Passing a question's `topLevelTest` is necessary for the top level, but not sufficient. */
export function listReachableLevels(
  style: QuestionStyle,
  passesTopLevelTest: boolean,
): MarkLevel[] {
  return listLevels(style).slice(passesTopLevelTest ? 0 : 1);
}

export function getLevelOfMark(style: QuestionStyle, mark: number): MarkLevel {
  const level = listLevels(style).find(
    ({ minMark, maxMark }) => minMark <= mark && mark <= maxMark,
  );
  if (!level) {
    throw new RangeError(`mark must be from 0 to ${MAX_MARK}, got ${mark}`);
  }
  return level;
}

/** The marks of `level` from the highest down, each with how well an answer must fit the level. */
export function listMarksInLevel({
  minMark,
  maxMark,
}: MarkLevel): { mark: number; description: string }[] {
  return Array.from({ length: maxMark - minMark + 1 }, (_, index) => {
    const mark = maxMark - index;
    if (mark === maxMark) {
      return { mark, description: 'It fits this level securely.' };
    }
    const description =
      mark === minMark ? 'It only just reaches this level.' : 'It mostly fits this level.';
    return { mark, description };
  });
}

/** Advice for an answer at `level`. Lower descriptors name faults, so the target is the top one. */
export function describeNextStep(style: QuestionStyle, level: MarkLevel): string {
  const [topLevel = level] = listLevels(style);
  return level.rank === topLevel.rank
    ? 'That is the top level. Check the indicative points for anything you could add.'
    : `Aim for Level ${topLevel.rank}: “${topLevel.descriptor}”`;
}
