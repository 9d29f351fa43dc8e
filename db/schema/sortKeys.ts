import { sql } from 'drizzle-orm';

// SQLite orders by an index on an expression only if the query repeats that expression.
// drizzle-kit splits such an expression at its commas; correct them in the generated migration.

/** Routes first. The text before a trailing number, then the length, put "Road 2" before "Road 10". */
export const FEATURE_ORDER = [
  sql`kind desc`,
  sql`rtrim(name, '0123456789') collate nocase`,
  sql`length(name)`,
  sql`name`,
] as const;

/** A photo's time of capture, and the time at which any other document was added. */
export const DOCUMENT_FOLDER_TIME = sql`iif(folder = 'photos', coalesce(capturedAt, createdAt), createdAt)`;
