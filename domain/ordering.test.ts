import { swapWithNext } from './ordering';

function createRows(orders: number[]) {
  return orders.map((order, index) => ({ id: 'abcde'.charAt(index), order }));
}

/** Sorts as the queries do: by order, then by a stable key. */
function getSequenceAfterSwap(orders: number[], index: number): string {
  const rows = createRows(orders);
  const changes = swapWithNext(rows, index);
  return rows
    .map((row) => changes.find(({ id }) => id === row.id) ?? row)
    .sort((left, right) => left.order - right.order || left.id.localeCompare(right.id))
    .map(({ id }) => id)
    .join('');
}

test.each([[[1, 2, 3, 4, 5]], [[0, 0, 0, 0, 0]], [[1, 2, 2, 2, 3]], [[0, 0, 5, 5, 9]]])(
  'swaps only the chosen pair of %j',
  (orders) => {
    const sequences = [0, 1, 2, 3].map((index) => getSequenceAfterSwap(orders, index));
    expect(sequences).toEqual(['bacde', 'acbde', 'abdce', 'abced']);
  },
);

test('changes two rows when all orders differ', () => {
  expect(swapWithNext(createRows([1, 2, 3, 4]), 2)).toEqual([
    { id: 'c', order: 4 },
    { id: 'd', order: 3 },
  ]);
});

test('changes nothing for the last row', () => {
  expect(swapWithNext(createRows([1, 2]), 1)).toEqual([]);
});
