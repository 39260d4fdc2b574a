const KEY_TERM_PATTERN = /\[\[([^\]|]+)\|([^\]]+)\]\]/g;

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
