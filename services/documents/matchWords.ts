import Fuse, { type IFuseOptions } from 'fuse.js';

import type { SlicedReader } from '../evaluation/slicedReader';

const WORDS_PER_STEP = 100;
const MIN_FUZZY_TERM_LENGTH = 4;
/** With these options a score is the number of wrong letters divided by the term's length. */
const FUSE_OPTIONS: IFuseOptions<string> = {
  includeScore: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
};
const MAX_SCORE = 0.34;
/** Words that match a term this much worse than its best word are noise. */
const MAX_SCORE_SPREAD = 0.2;
/** Ranks a part of a word after the whole word, and before any typo. */
const SUBSTRING_SCORE = 0.01;

interface WordMatch {
  word: string;
  score: number;
}

/** "house 12" must not find "house 13". */
function allowsTypos(term: string): boolean {
  return term.length >= MIN_FUZZY_TERM_LENGTH && !/^\d/.test(term);
}

/**
 * Cuts `term` into one piece more than `typoCount`. A match contains at least one piece unchanged,
 * so the pattern spares Fuse most words. `term` has letters only.
 */
function createPiecePattern(term: string, typoCount: number): RegExp {
  const pieceCount = typoCount + 1;
  const getOffset = (index: number) => Math.floor((index * term.length) / pieceCount);
  const pieces = Array.from({ length: pieceCount }, (_, index) =>
    term.slice(getOffset(index), getOffset(index + 1)),
  );
  return new RegExp(pieces.join('|'));
}

async function matchTypos(
  reader: SlicedReader,
  vocabulary: string[],
  term: string,
  threshold: number,
): Promise<WordMatch[]> {
  const piecePattern = createPiecePattern(term, Math.floor(threshold * term.length));
  const candidates = vocabulary.filter((word) => piecePattern.test(word) && !word.includes(term));
  const matches: WordMatch[] = [];
  for (let start = 0; start < candidates.length; start += WORDS_PER_STEP) {
    await reader.yieldIfDue();
    const words = candidates.slice(start, start + WORDS_PER_STEP);
    const results = new Fuse(words, { ...FUSE_OPTIONS, threshold }).search(term);
    matches.push(...results.map(({ item, score = threshold }) => ({ word: item, score })));
  }
  return matches;
}

/** The words of `vocabulary` that contain `term` or resemble it, best first. */
export async function matchWords(
  reader: SlicedReader,
  vocabulary: string[],
  term: string,
): Promise<WordMatch[]> {
  await reader.yieldIfDue();
  const exactMatches = vocabulary
    .filter((word) => word.includes(term))
    .map((word) => ({ word, score: word === term ? 0 : SUBSTRING_SCORE }));
  const threshold = exactMatches.length > 0 ? SUBSTRING_SCORE + MAX_SCORE_SPREAD : MAX_SCORE;
  const typoMatches = allowsTypos(term)
    ? await matchTypos(reader, vocabulary, term, threshold)
    : [];
  const matches = [...exactMatches, ...typoMatches].sort((left, right) => left.score - right.score);
  const maxScore = (matches[0]?.score ?? 0) + MAX_SCORE_SPREAD;
  return matches.filter(({ score }) => score <= maxScore);
}
