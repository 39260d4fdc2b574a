export function getDetailSeparator(isStacked: boolean): string {
  return isStacked ? '\n' : ' · ';
}

/** Joins capitalised phrases with dots, or with line breaks if `isStacked`. A `false` is skipped. */
export function joinDetails(details: (string | false)[], isStacked: boolean): string {
  return details
    .filter(detail => detail !== false)
    .map((phrase, index) => (index === 0 || isStacked ? phrase : phrase.toLowerCase()))
    .join(getDetailSeparator(isStacked));
}
