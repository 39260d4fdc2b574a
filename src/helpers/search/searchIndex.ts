import {
  findQueryWord,
  foldText,
  isWholeTextMatch,
  listQueryWords,
  type QueryWord,
} from './searchText';

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 84;
/** Above `EXCERPT_LENGTH`, so that a short definition is not truncated for a word or two. */
const MAX_UNTRUNCATED_LENGTH = 110;

export type SearchEntry<Item> = {
  item: Item;
  body: string;
  foldedTitle: string;
  foldedKeywords: string;
  foldedBody: string;
};

/** `excerptStart` is where the body first matches, and is absent for a match in the title. */
type SearchMatch<Item> = { entry: SearchEntry<Item>; excerptStart?: number };

export function createSearchEntry<Item>(
  item: Item,
  title: string,
  body: string,
  keywords = '',
): SearchEntry<Item> {
  return {
    item,
    body,
    foldedTitle: foldText(title),
    foldedKeywords: foldText(keywords),
    foldedBody: foldText(body),
  };
}

function listMissingWords(foldedText: string, words: QueryWord[]): QueryWord[] {
  return words.filter(word => findQueryWord(foldedText, word) === -1);
}

/**
 * Finds the entries that contain every word of `query`: titles that equal it, titles that start with
 * its first word, then other title, keyword and body matches. Each group keeps the order of `entries`.
 */
export function searchEntries<Item>(
  entries: SearchEntry<Item>[],
  query: string,
): SearchMatch<Item>[] {
  const words = listQueryWords(query);
  const exactMatches: SearchMatch<Item>[] = [];
  const prefixMatches: SearchMatch<Item>[] = [];
  const titleMatches: SearchMatch<Item>[] = [];
  const keywordMatches: SearchMatch<Item>[] = [];
  const bodyMatches: SearchMatch<Item>[] = [];
  for (const entry of entries) {
    const nonTitleWords = listMissingWords(entry.foldedTitle, words);
    const bodyWords = listMissingWords(entry.foldedKeywords, nonTitleWords);
    if (nonTitleWords.length === 0 && isWholeTextMatch(entry.foldedTitle, words)) {
      exactMatches.push({ entry });
    } else if (nonTitleWords.length === 0) {
      const isPrefix = words[0] && findQueryWord(entry.foldedTitle, words[0]) === 0;
      (isPrefix ? prefixMatches : titleMatches).push({ entry });
    } else if (bodyWords[0] === undefined) {
      keywordMatches.push({ entry });
    } else if (bodyWords.every(word => findQueryWord(entry.foldedBody, word) !== -1)) {
      bodyMatches.push({ entry, excerptStart: findQueryWord(entry.foldedBody, bodyWords[0]) });
    }
  }
  return [...exactMatches, ...prefixMatches, ...titleMatches, ...keywordMatches, ...bodyMatches];
}

/** A few words of the body around the match, or its opening for a match in the title. */
export function getExcerpt({ entry: { body }, excerptStart = 0 }: SearchMatch<unknown>): string {
  const start =
    excerptStart <= EXCERPT_LEAD_LENGTH
      ? 0
      : body.lastIndexOf(' ', excerptStart - EXCERPT_LEAD_LENGTH) + 1;
  const isTruncated = body.length > start + MAX_UNTRUNCATED_LENGTH;
  const end = isTruncated ? body.lastIndexOf(' ', start + EXCERPT_LENGTH) : body.length;
  const excerpt = `${start > 0 ? '…' : ''}${body.slice(start, end)}`;
  return isTruncated ? excerpt.replace(/[.,:;]?$/, '…') : excerpt;
}
