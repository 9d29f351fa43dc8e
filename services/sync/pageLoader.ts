import { ErrorCode, hasErrorCode } from '../api/errors';
import { getSyncPage } from '../api/generated';
import { validateResponse } from '../api/responses';
import type { UserContext } from '../context';
import { pageSchema, type Page } from './storePage';

const MAX_PAGE_ROW_COUNT = 2_000;
const MIN_PAGE_ROW_COUNT = 20;

/** Requests the pages of one pull, so that the next can download while the current one is stored. */
export class PageLoader {
  private pageRowCount = MAX_PAGE_ROW_COUNT;
  private prefetched: { since: number; request: Promise<Page> } | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly projectId: string,
  ) {}

  /** Resolves to null after a timeout that the next, smaller page may avoid. */
  async load(since: number): Promise<Page | null> {
    const request =
      this.prefetched?.since === since ? this.prefetched.request : this.fetchPage(since);
    this.discardPrefetched();
    try {
      return await request;
    } catch (error) {
      const canShrink = this.pageRowCount > MIN_PAGE_ROW_COUNT;
      if (!hasErrorCode(error, ErrorCode.timeout) || !canShrink) throw error;
      this.pageRowCount = Math.ceil(this.pageRowCount / 10);
      return null;
    }
  }

  prefetch(since: number): void {
    const request = this.fetchPage(since);
    // `load` handles a rejection, and that of a discarded page does not matter.
    request.catch(() => {});
    this.prefetched = { since, request };
  }

  discardPrefetched(): void {
    this.prefetched = null;
  }

  private async fetchPage(since: number): Promise<Page> {
    const { data } = await getSyncPage({
      client: this.context.client,
      path: { project_id: this.projectId },
      query: { since, limit: this.pageRowCount },
    });
    return validateResponse(pageSchema, data);
  }
}
