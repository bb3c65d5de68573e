import { PAGE_SIZE, type Page } from '@pertinho/shared';

/** Returns the page after `cursor`, which is the id of the previous page's last item. */
export async function loadPage<Item extends { id: string }>(
  cursor: string | undefined,
  listItems: (range: { afterId?: string; limit: number }) => Promise<Item[]>,
): Promise<Page<Item>> {
  // The extra item shows whether another page follows.
  const rows = await listItems({ afterId: cursor, limit: PAGE_SIZE + 1 });
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > PAGE_SIZE ? lastItem.id : null };
}
