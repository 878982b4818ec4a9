import type { MenuItem } from '@remote-mac/protocol';
import fuzzysort from 'fuzzysort';

const MAX_RESULT_COUNT = 100;
/** Below this score, the query's letters are scattered across unrelated words. */
const MIN_SCORE = 0.3;
const PATH_ONLY_WEIGHT = 0.6;
const ACCENTED_LETTER_PATTERN = /[\u00c0-\u04ff\u1e00-\u1fff]/g;
/** Letters whose stroke Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i' };

export interface TitleSegment {
  text: string;
  isMatch: boolean;
}

export interface MenuMatch {
  item: MenuItem;
  /** Indexes into the NFC form of the title. */
  matchedIndexes: readonly number[];
}

/** Removes Latin, Greek and Cyrillic accents. Indexes into the NFC form of `text` stay valid. */
function removeAccents(text: string): string {
  return text.normalize('NFC').replace(ACCENTED_LETTER_PATTERN, (letter) => {
    return BASE_LETTERS[letter.toLowerCase()] ?? letter.normalize('NFD').charAt(0);
  });
}

/** A ranked search over titles and menu paths that ignores case and accents. */
export class MenuSearch {
  private readonly targets;

  constructor(items: readonly MenuItem[]) {
    this.targets = items.map((item) => ({
      item,
      title: fuzzysort.prepare(removeAccents(item.title)),
      path: fuzzysort.prepare(removeAccents(item.path.join(' '))),
    }));
  }

  /** Best match first, after the matches among `recentIds`. */
  findMatches(query: string, recentIds: readonly string[]): MenuMatch[] {
    const results = fuzzysort.go(removeAccents(query.trim()), this.targets, {
      keys: ['title', 'path'],
      limit: MAX_RESULT_COUNT,
      threshold: MIN_SCORE,
      scoreFn: (result) => result.score * (result[0]?.score ? 1 : PATH_ONLY_WEIGHT),
    });
    const matches = results.map((result) => ({
      item: result.obj.item,
      matchedIndexes: result[0]?.indexes ?? [],
    }));
    const getRecentRank = ({ item }: MenuMatch) =>
      recentIds.includes(item.id) ? recentIds.indexOf(item.id) : recentIds.length;
    return matches.sort((first, second) => getRecentRank(first) - getRecentRank(second));
  }
}

/** Splits a title into runs of matched and unmatched characters, for highlighting. */
export function splitTitle({ item, matchedIndexes }: MenuMatch): TitleSegment[] {
  const segments: TitleSegment[] = [];
  let index = 0;
  for (const character of item.title.normalize('NFC')) {
    const isMatch = matchedIndexes.includes(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    index += character.length;
  }
  return segments;
}
