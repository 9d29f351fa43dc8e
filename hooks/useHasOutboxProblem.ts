import { hasOutboxProblem } from '@/db/queries/outboxProblems';

import { useLocalQuery } from './useLocalQuery';

export function useHasOutboxProblem(): boolean {
  const { data = false } = useLocalQuery({
    queryKey: ['hasOutboxProblem'],
    tables: ['outboxItems'],
    queryFn: hasOutboxProblem,
  });
  return data;
}
