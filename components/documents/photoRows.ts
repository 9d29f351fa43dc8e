import type { DocumentEntry } from '@/db/queries/documents';
import { getLocalDate } from '@/domain/progress';

export const COLUMN_COUNT = 3;

export interface PhotoRow {
  /** The local date, `YYYY-MM-DD`. */
  day: string;
  startsDay: boolean;
  entries: DocumentEntry[];
}

/** Splits `entries`, which are sorted by time, into grid rows that never span two days. */
export function groupPhotoRows(entries: DocumentEntry[]): PhotoRow[] {
  const rows: PhotoRow[] = [];
  for (const entry of entries) {
    const day = getLocalDate(new Date(entry.document.capturedAt ?? entry.document.createdAt));
    const row = rows.at(-1);
    if (row?.day === day && row.entries.length < COLUMN_COUNT) row.entries.push(entry);
    else rows.push({ day, startsDay: row?.day !== day, entries: [entry] });
  }
  return rows;
}
