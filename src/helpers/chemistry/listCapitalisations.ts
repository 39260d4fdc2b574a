import { getElement, isElementSymbol } from './elements';

const MAX_READING_COUNT = 6;

/** Lighter elements are commoner, so the lowest `atomicNumberSum` is the likeliest reading. */
type Reading = { text: string; atomicNumberSum: number };

function listTokenReadings(text: string, index: number): Reading[] {
  const character = text.charAt(index);
  if (!/[a-z]/i.test(character)) {
    return [{ text: character, atomicNumberSum: 0 }];
  }
  const initial = character.toUpperCase();
  return [...new Set([initial, initial + text.charAt(index + 1).toLowerCase()])]
    .filter(isElementSymbol)
    .map(symbol => ({ text: symbol, atomicNumberSum: getElement(symbol).atomicNumber }));
}

/** Lists the ways to change the case of `text` so that all its letters form element symbols. */
export function listCapitalisations(text: string): string[] {
  // Keeping the best readings of each suffix bounds the work, which is otherwise exponential.
  const readingsFromIndex = new Map([[text.length, [{ text: '', atomicNumberSum: 0 }]]]);
  for (let index = text.length - 1; index >= 0; index -= 1) {
    const readings = listTokenReadings(text, index).flatMap(token =>
      (readingsFromIndex.get(index + token.text.length) ?? []).map(rest => ({
        text: token.text + rest.text,
        atomicNumberSum: token.atomicNumberSum + rest.atomicNumberSum,
      })),
    );
    readings.sort((left, right) => left.atomicNumberSum - right.atomicNumberSum);
    readingsFromIndex.set(index, readings.slice(0, MAX_READING_COUNT));
  }
  return (readingsFromIndex.get(0) ?? []).map(reading => reading.text);
}
