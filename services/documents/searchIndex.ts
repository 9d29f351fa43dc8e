import Fuse, { type IFuseOptions } from 'fuse.js';

import { listSearchRows } from '@/db/queries/documents';
import type { Folder } from '@/domain/entities';

import type { SlicedReader } from '../evaluation/slicedReader';

export const MAX_RESULT_COUNT = 100;
const MAX_TERM_COUNT = 8;
const ROWS_PER_PAGE = 100;
const WORDS_PER_SHARD = 100;
const MIN_FUZZY_TERM_LENGTH = 4;
/** With these options a score is the number of wrong letters divided by the term's length. */
const FUSE_OPTIONS: IFuseOptions<string> = {
  includeScore: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  threshold: 0.34,
};
/** Words that match a term this much worse than its best word are noise. */
const MAX_SCORE_SPREAD = 0.2;
/** Ranks a part of a word after the whole word, and before any typo. */
const SUBSTRING_SCORE = 0.01;

/**
 * An inverted index. Fuse compares a term with each distinct word instead of each document, one
 * shard at a time, so that no step blocks the UI.
 */
export interface SearchIndex {
  /** Most recently stored first. */
  documents: { id: string; folder: Folder }[];
  documentIndexesByWord: Map<string, number[]>;
  /** `fuse` leaves out numbers: "house 12" must not find "house 13". */
  shards: { words: string[]; fuse: Fuse<string> }[];
}

/** "Müller", "Mueller" and "muller" give the same word; so do "Straße" and "Strasse". */
export function extractWords(text: string): string[] {
  const foldedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
  return [...new Set(foldedText.match(/\d+|\p{L}+/gu))];
}

function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

export async function buildSearchIndex(
  reader: SlicedReader,
  projectId: string,
): Promise<SearchIndex> {
  const index: SearchIndex = { documents: [], documentIndexesByWord: new Map(), shards: [] };
  let beforeRowId: number | undefined = Number.MAX_SAFE_INTEGER;
  while (beforeRowId !== undefined) {
    const page = { beforeRowId, limit: ROWS_PER_PAGE };
    const rows: ReturnType<typeof listSearchRows> = await reader.runQuery((db) =>
      listSearchRows(db, projectId, page),
    );
    for (const { id, folder, name, tags } of rows) {
      for (const word of extractWords(`${name} ${tags.join(' ')}`)) {
        const documentIndexes = index.documentIndexesByWord.get(word) ?? [];
        documentIndexes.push(index.documents.length);
        index.documentIndexesByWord.set(word, documentIndexes);
      }
      index.documents.push({ id, folder });
    }
    beforeRowId = rows.at(-1)?.rowId;
  }

  const vocabulary = [...index.documentIndexesByWord.keys()];
  for (let start = 0; start < vocabulary.length; start += WORDS_PER_SHARD) {
    await reader.yieldIfDue();
    const words = vocabulary.slice(start, start + WORDS_PER_SHARD);
    const fuzzyWords = words.filter((word) => !isNumber(word));
    index.shards.push({ words, fuse: new Fuse(fuzzyWords, FUSE_OPTIONS) });
  }
  return index;
}

/** The words that match `term`, best first. */
async function matchWords(reader: SlicedReader, index: SearchIndex, term: string) {
  const isFuzzy = term.length >= MIN_FUZZY_TERM_LENGTH && !isNumber(term);
  const matches: { item: string; score: number }[] = [];
  for (const { words, fuse } of index.shards) {
    await reader.yieldIfDue();
    const results: { item: string; score?: number }[] = isFuzzy
      ? fuse.search(term)
      : words.filter((word) => word.includes(term)).map((item) => ({ item }));
    for (const { item, score = 0 } of results) {
      matches.push({ item, score: item === term ? 0 : Math.max(score, SUBSTRING_SCORE) });
    }
  }
  matches.sort((left, right) => left.score - right.score);
  const maxScore = (matches[0]?.score ?? 0) + MAX_SCORE_SPREAD;
  return matches.filter(({ score }) => score <= maxScore);
}

/** Finds the documents that match every word of `text`. `ids` has the best match first. */
export async function searchDocuments(
  reader: SlicedReader,
  index: SearchIndex,
  { text, folder }: { text: string; folder?: Folder },
): Promise<{ ids: string[]; totalCount: number }> {
  let totalScores: Map<number, number> | undefined;
  for (const term of extractWords(text).slice(0, MAX_TERM_COUNT)) {
    const scores = new Map<number, number>();
    for (const { item: word, score } of await matchWords(reader, index, term)) {
      await reader.yieldIfDue();
      for (const documentIndex of index.documentIndexesByWord.get(word) ?? []) {
        const previousScore = totalScores ? totalScores.get(documentIndex) : 0;
        if (previousScore === undefined || scores.has(documentIndex)) continue;
        scores.set(documentIndex, previousScore + score);
      }
    }
    totalScores = scores;
  }

  await reader.yieldIfDue();
  const matches = [...(totalScores ?? [])].filter(
    ([documentIndex]) => !folder || index.documents[documentIndex]?.folder === folder,
  );
  await reader.yieldIfDue();
  const ids = matches
    .sort((left, right) => left[1] - right[1] || left[0] - right[0])
    .slice(0, MAX_RESULT_COUNT)
    .flatMap(([documentIndex]) => index.documents[documentIndex]?.id ?? []);
  return { ids, totalCount: matches.length };
}
