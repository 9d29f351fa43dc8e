import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import type { Page } from '@/db/queries/paging';
import type { Database, TableName } from '@/db/types';
import { yieldToUi } from '@/services/yieldToUi';

import { useUserServices } from './useServices';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  tables: readonly TableName[];
  pageSize: number;
  /** Defaults to `pageSize`. */
  firstPageSize?: number;
  getPage(db: Database, limit: number, offset: number): Page<Item>;
  /** Must keep its identity between renders. */
  getId(item: Item): string;
}

/**
 * A local list that reads one page per `loadMore`. A change rereads every loaded page, so it leaves
 * no gap between them. The query rests while its screen is hidden.
 */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>) {
  const { pageSize, firstPageSize = pageSize, getPage, getId } = options;
  const { userId, db } = useUserServices();
  const isFocused = useIsFocused();
  const [isMoreRequested, setIsMoreRequested] = useState(false);
  const query = useInfiniteQuery({
    queryKey: [...options.queryKey, userId],
    async queryFn({ pageParam: { limit, offset } }) {
      if (offset > 0) await yieldToUi();
      return getPage(db, limit, offset);
    },
    initialPageParam: { offset: 0, limit: firstPageSize },
    getNextPageParam: ({ hasMore }, _pages, { offset, limit }) =>
      hasMore ? { offset: offset + limit, limit: pageSize } : null,
    meta: { tables: options.tables },
    enabled: isFocused,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const { data, error, isPending, isPlaceholderData, hasNextPage, fetchNextPage, refetch } = query;

  // React Query ignores `fetchNextPage` during a refetch, and on a hidden screen it would mark the
  // outdated pages as fresh.
  const isNextPageDue = isMoreRequested && isFocused && !query.isRefetching;
  useEffect(() => {
    if (!isNextPageDue) return;
    void fetchNextPage({ cancelRefetch: false }).then(() => setIsMoreRequested(false));
  }, [isNextPageDue, fetchNextPage]);

  // A pull stores rows before it reports the change, which can shift an item into the next page.
  const items = useMemo(() => {
    const pagedItems = data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(pagedItems.map((item) => [getId(item), item])).values()];
  }, [data, getId]);

  function loadMore(): void {
    if (hasNextPage && !isPlaceholderData) setIsMoreRequested(true);
  }

  return { items, hasMore: hasNextPage, loadMore, error, isPending, refetch };
}
