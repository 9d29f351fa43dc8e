import { yieldToUi } from '@/services/yieldToUi';

import { useEvaluationQuery, type EvaluationQueryOptions } from './useEvaluationQuery';

/** A detail of a list row that loads after the list has rendered. Undefined until then. */
export function useDeferredQuery<Data>(options: EvaluationQueryOptions<Data>): Data | undefined {
  const { data, isPlaceholderData } = useEvaluationQuery({
    ...options,
    async queryFn(reader) {
      await yieldToUi();
      return options.queryFn(reader);
    },
  });
  // A recycled row must not show the data of its previous item.
  return isPlaceholderData ? undefined : data;
}
