const FENCED_BLOCK_PATTERN = /^```(\w+)\n([\s\S]*?)\n```$/gm;
const KEY_TERM_PATTERN = /\[\[([^\]|]+)\|([^\]]+)\]\]/g;

export type FencedBlock = { name: string; text: string };

export function listFencedBlocks(body: string): FencedBlock[] {
  return [...body.matchAll(FENCED_BLOCK_PATTERN)].map(([, name = '', text = '']) => ({
    name,
    text,
  }));
}

export function listKeyTermIds(body: string): string[] {
  return [...body.matchAll(KEY_TERM_PATTERN)].map(([, , termId = '']) => termId);
}

type TextSpan = { text: string; isEmphasised: boolean; termId?: string };

/** Splits one line at its `**emphasis**` and its `[[text|termId]]` key terms. */
export function parseSpans(line: string): TextSpan[] {
  return line.split('**').flatMap((segment, segmentIndex) => {
    const isEmphasised = segmentIndex % 2 === 1;
    // The pattern has two groups, so the parts repeat as plain text, term text, term id.
    const parts = segment.split(KEY_TERM_PATTERN);
    return parts.flatMap((text, index): TextSpan[] => {
      if (text === '' || index % 3 === 2) {
        return [];
      }
      return [
        index % 3 === 1 ? { text, isEmphasised, termId: parts[index + 1] } : { text, isEmphasised },
      ];
    });
  });
}

/** Removes emphasis and key-term markup. */
export function getPlainText(text: string): string {
  return text.replaceAll('**', '').replace(KEY_TERM_PATTERN, '$1');
}

export type Working = {
  introduction: string[];
  steps: string[];
  conclusion: string[];
  answer?: string;
};

/** Splits an explanation or a worked example at its numbered steps and its `Answer: ` line. */
export function parseWorking(text: string): Working {
  const working: Working = { introduction: [], steps: [], conclusion: [] };
  for (const line of text.split('\n').filter(Boolean)) {
    const step = /^\d+\. (.+)/.exec(line)?.[1];
    if (step) {
      working.steps.push(step);
    } else if (line.startsWith('Answer: ')) {
      working.answer = line.slice('Answer: '.length);
    } else {
      working[working.steps.length === 0 ? 'introduction' : 'conclusion'].push(line);
    }
  }
  return working;
}

export function removeFencedBlocks(body: string, blockNames: string[]): string {
  return blockNames.length === 0
    ? body
    : body.replace(FENCED_BLOCK_PATTERN, (block, name: string) =>
        blockNames.includes(name) ? '' : block,
      );
}
