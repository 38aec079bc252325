import { NetworkError } from '@/services/api/errors';

/**
 * Calls `processItem` for one item at a time. An item that fails blocks no other: its error is
 * thrown at the end. A `NetworkError` is thrown at once, since the rest would fail too.
 */
export async function processEach<Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    try {
      await processItem(item);
    } catch (error) {
      if (error instanceof NetworkError) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
