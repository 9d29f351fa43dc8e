import { listSearchRows } from '@/db/queries/documents';
import type { Folder } from '@/domain/entities';

import type { SlicedReader } from '../evaluation/slicedReader';
import { matchWords } from './matchWords';

export const MAX_RESULT_COUNT = 100;
const MAX_TERM_COUNT = 8;
const ROWS_PER_PAGE = 250;

/** An inverted index, so that a term is compared with each distinct word, not each document. */
export interface SearchIndex {
  /** Most recently stored first. */
  documents: { id: string; folder: Folder }[];
  documentIndexesByWord: Map<string, number[]>;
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

export async function buildSearchIndex(
  reader: SlicedReader,
  projectId: string,
): Promise<SearchIndex> {
  const index: SearchIndex = { documents: [], documentIndexesByWord: new Map() };
  let beforeRowId: number | undefined = Number.MAX_SAFE_INTEGER;
  while (beforeRowId !== undefined) {
    const page = { beforeRowId, limit: ROWS_PER_PAGE };
    const rows: ReturnType<typeof listSearchRows> = await reader.runQuery((db) =>
      listSearchRows(db, projectId, page),
    );
    for (const { id, folder, text } of rows) {
      for (const word of extractWords(text)) {
        const documentIndexes = index.documentIndexesByWord.get(word);
        if (documentIndexes) documentIndexes.push(index.documents.length);
        else index.documentIndexesByWord.set(word, [index.documents.length]);
      }
      index.documents.push({ id, folder });
    }
    beforeRowId = rows.at(-1)?.rowId;
  }
  return index;
}

/** Finds the documents that match every word of `text`. `ids` has the best match first. */
export async function searchDocuments(
  reader: SlicedReader,
  index: SearchIndex,
  { text, folder }: { text: string; folder?: Folder },
): Promise<{ ids: string[]; totalCount: number }> {
  const vocabulary = [...index.documentIndexesByWord.keys()];
  let totalScores: Map<number, number> | undefined;
  for (const term of extractWords(text).slice(0, MAX_TERM_COUNT)) {
    const scores = new Map<number, number>();
    for (const { word, score } of await matchWords(reader, vocabulary, term)) {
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
