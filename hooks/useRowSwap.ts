import { useMutation } from '@tanstack/react-query';

import { swapWithNext, type OrderedRow } from '@/domain/ordering';

import { useUserServices } from './useServices';

/** A mutation that swaps the row at the given index of `rows` with its successor. */
export function useRowSwap(entity: 'workPackage' | 'task', rows: readonly OrderedRow[]) {
  const { writer } = useUserServices();
  return useMutation({
    mutationFn: async (index: number) =>
      writer.transaction(() =>
        swapWithNext(rows, index).forEach(({ id, order }) => writer.update(entity, id, { order })),
      ),
  });
}
