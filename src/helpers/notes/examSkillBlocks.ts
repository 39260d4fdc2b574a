type Definition = { name: string; meaning: string };
type WordingPair = { weakAnswer: string; strongAnswer: string; reason: string };
type SampleAnswer = {
  level: string;
  mark: string;
  passages: { text: string; comment: string }[];
};

const COMMENT_PREFIX = '> ';

/** Reads a `definitions` block, whose lines are `name: meaning`. */
export function parseDefinitions(text: string): Definition[] {
  return text.split('\n').map(line => {
    const [, name, meaning] = /^(.+?): (.+)$/.exec(line) ?? [];
    if (!name || !meaning) {
      throw new Error(`Expected "name: meaning", got line "${line}"`);
    }
    return { name, meaning };
  });
}

/** Reads a `wording` block: a weak answer, a strong answer and the reason, one on each line. */
export function parseWordingPair(text: string): WordingPair {
  const [weakAnswer, strongAnswer, reason, ...extraLines] = text.split('\n');
  if (!weakAnswer || !strongAnswer || !reason || extraLines.length > 0) {
    throw new Error(`Expected 3 lines in a wording block, got text "${text}"`);
  }
  return { weakAnswer, strongAnswer, reason };
}

/** Reads a `sample` block: `level: mark`, then pairs of a passage and its `> ` comment. */
export function parseSampleAnswer(text: string): SampleAnswer {
  const [heading = '', ...lines] = text.split('\n');
  const [, level, mark] = /^(Level \d): (\d marks?)$/.exec(heading) ?? [];
  if (!level || !mark) {
    throw new Error(`Expected "Level N: N marks", got heading "${heading}"`);
  }
  const passages = lines
    .filter((_line, index) => index % 2 === 0)
    .map((passage, index) => {
      const commentLine = lines[2 * index + 1];
      if (!commentLine?.startsWith(COMMENT_PREFIX)) {
        throw new Error(`Expected a "${COMMENT_PREFIX}" comment after passage "${passage}"`);
      }
      return { text: passage, comment: commentLine.slice(COMMENT_PREFIX.length) };
    });
  return { level, mark, passages };
}
