/** The n of `(C2H4)n` or `nC2H4`. The one in `nH3` is more likely a missed capital. */
const POLYMER_N = /[)\]]-? ?[nₙ](?![A-Za-z\d])|(?:^|[ +])n ?C[\dHF₀-₉]/;

export function hasPolymerNotation(text: string): boolean {
  return POLYMER_N.test(text);
}
