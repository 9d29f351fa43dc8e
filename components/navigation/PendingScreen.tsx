import { ErrorState, ListSkeleton, Screen, ScreenScroll, StackHeader } from '@/components/ui';

interface PendingScreenProps {
  title: string;
  query?: { error: Error | null; refetch(): unknown };
}

/** Stands in for a screen whose query is loading or has failed. */
export function PendingScreen({ title, query }: PendingScreenProps) {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScroll>
        {query?.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <ListSkeleton />
        )}
      </ScreenScroll>
    </Screen>
  );
}
