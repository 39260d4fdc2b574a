/** Joins capitalised phrases with dots, or with line breaks if `isStacked`. A `false` is skipped. */
export function joinDetails(details: (string | false)[], isStacked: boolean): string {
  const phrases = details.filter(detail => detail !== false);
  return isStacked
    ? phrases.join('\n')
    : phrases.map((phrase, index) => (index === 0 ? phrase : phrase.toLowerCase())).join(' · ');
}
