import type { MenuItem } from '@remote-mac/protocol';

import { foldText } from './fold-text';

// A fuzzy matcher takes several frames for 5,000 items without a JIT compiler, which Hermes lacks.
// This search only calls the engine's substring functions, and ranks without sorting.

const MAX_RESULT_COUNT = 100;

export interface TitleSegment {
  text: string;
  isMatch: boolean;
}

export interface MenuMatch {
  item: MenuItem;
  /** Indexes into the NFC form of the title. */
  matchedIndexes: readonly number[];
}

interface SearchEntry {
  item: MenuItem;
  /** Folded, like `fullText`, which also holds the path. */
  title: string;
  fullText: string;
}

function containsWords(text: string, words: readonly string[]): boolean {
  return words.every((word) => text.includes(word));
}

/** 0 is the best rank. */
function rankTitle(title: string, phrase: string, words: readonly string[]): number {
  if (title === phrase) return 0;
  if (title.startsWith(phrase)) return 1;
  if (title.includes(` ${phrase}`)) return 2;
  return containsWords(title, words) ? 3 : 4;
}

/** Prefers an occurrence that starts a word of the title. */
function findWordIndexes(title: string, word: string): number[] {
  const wordStartIndex = ` ${title}`.indexOf(` ${word}`);
  const startIndex = wordStartIndex >= 0 ? wordStartIndex : title.indexOf(word);
  return startIndex < 0
    ? []
    : Array.from({ length: word.length }, (_, offset) => startIndex + offset);
}

/** A ranked search over titles and menu paths that ignores case and accents. */
export class MenuSearch {
  private readonly entries: SearchEntry[];

  constructor(items: readonly MenuItem[]) {
    this.entries = items.map((item) => {
      const title = foldText(item.title);
      return { item, title, fullText: `${title} ${foldText(item.path.join(' '))}` };
    });
  }

  /**
   * The items that contain every word of `query`: those among `recentIds` first, then by rank, and
   * within a rank in menu order.
   */
  findMatches(query: string, recentIds: readonly string[]): MenuMatch[] {
    const words = foldText(query).trim().split(/\s+/);
    const phrase = words.join(' ');
    let matches = this.entries;
    for (const word of words) matches = matches.filter(({ fullText }) => fullText.includes(word));

    const recentEntries: SearchEntry[] = [];
    const entriesByRank: SearchEntry[][] = [[], [], [], [], []];
    for (const entry of matches) {
      if (recentIds.includes(entry.item.id)) recentEntries.push(entry);
      else entriesByRank[rankTitle(entry.title, phrase, words)]?.push(entry);
    }
    recentEntries.sort(
      (first, second) => recentIds.indexOf(first.item.id) - recentIds.indexOf(second.item.id),
    );
    return recentEntries
      .concat(...entriesByRank)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ item, title }) => ({
        item,
        matchedIndexes: words.flatMap((word) => findWordIndexes(title, word)),
      }));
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
