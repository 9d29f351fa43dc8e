export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

/** `items` is expected to hold more than `limit` entries if there are more. */
export function createPage<Item>(items: Item[], limit: number): Page<Item> {
  return { items: items.slice(0, limit), hasMore: items.length > limit };
}
