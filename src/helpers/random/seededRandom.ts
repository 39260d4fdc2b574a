import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type SeededRandom = {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
};

/** The 32-bit FNV-1a hash of `text`. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Templates and class codes depend on this exact sequence, so the algorithm must not change. */
export function createSeededRandom(seed: string): SeededRandom {
  const generator = mersenne(hashText(seed));
  const pickInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem(items) {
      const item = items[pickInteger(0, Math.max(items.length - 1, 0))];
      if (item === undefined) {
        throw new Error(`items must not be empty, but has length ${items.length}`);
      }
      return item;
    },
    shuffleItems<Item>(items: readonly Item[]) {
      const shuffledItems: Item[] = [];
      items.forEach((item, index) => shuffledItems.splice(pickInteger(0, index), 0, item));
      return shuffledItems;
    },
  };
}
