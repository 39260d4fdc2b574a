import { foldText, listQueryWords } from './searchText';

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 110;

export type SearchEntry<Item> = {
  item: Item;
  body: string;
  foldedTitle: string;
  foldedBody: string;
};

/** `excerptStart` is where the body first matches, and is absent for a match in the title. */
type SearchMatch<Item> = { entry: SearchEntry<Item>; excerptStart?: number };

export function createSearchEntry<Item>(
  item: Item,
  title: string,
  body: string,
): SearchEntry<Item> {
  return { item, body, foldedTitle: foldText(title), foldedBody: foldText(body) };
}

/**
 * Finds the entries that contain every word of `query`: titles that start with it, then other
 * title matches, then body matches. Each group keeps the order of `entries`.
 */
export function searchEntries<Item>(
  entries: SearchEntry<Item>[],
  query: string,
): SearchMatch<Item>[] {
  const words = listQueryWords(query);
  const phrase = words.join(' ');
  const prefixMatches: SearchMatch<Item>[] = [];
  const titleMatches: SearchMatch<Item>[] = [];
  const bodyMatches: SearchMatch<Item>[] = [];
  for (const entry of entries) {
    const missingWords = words.filter(word => !entry.foldedTitle.includes(word));
    if (missingWords[0] === undefined) {
      (entry.foldedTitle.startsWith(phrase) ? prefixMatches : titleMatches).push({ entry });
    } else if (missingWords.every(word => entry.foldedBody.includes(word))) {
      bodyMatches.push({ entry, excerptStart: entry.foldedBody.indexOf(missingWords[0]) });
    }
  }
  return [...prefixMatches, ...titleMatches, ...bodyMatches];
}

/** A few words of the body around the match, or its opening for a match in the title. */
export function getExcerpt({ entry: { body }, excerptStart = 0 }: SearchMatch<unknown>): string {
  const start =
    excerptStart <= EXCERPT_LEAD_LENGTH
      ? 0
      : body.lastIndexOf(' ', excerptStart - EXCERPT_LEAD_LENGTH) + 1;
  const isCut = body.length > start + EXCERPT_LENGTH;
  const end = isCut ? body.lastIndexOf(' ', start + EXCERPT_LENGTH) : body.length;
  return `${start > 0 ? '…' : ''}${body.slice(start, end)}${isCut ? '…' : ''}`;
}
