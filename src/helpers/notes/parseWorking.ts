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
