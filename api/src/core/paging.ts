import type { Page, PageQuery } from '@pacemark/domain/contract/fields';
import { invalid } from '@pacemark/domain/refusal';

/** Makes a page from rows that were read with `limit + 1`; the extra row shows that more follow. */
export function pageFrom<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string = (row) => row.id,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}

/** A page of the entries that pass `keep`, from a list that is held in memory. */
export function pageThrough<Item extends { id: string }>(
  all: Iterable<Item>,
  { cursor, limit }: PageQuery,
  keep: (item: Item) => boolean = () => true,
): Page<Item> {
  const kept: Item[] = [];
  let started = cursor === undefined;
  for (const item of all) {
    if (!started) started = item.id === cursor;
    else if (keep(item) && kept.push(item) > limit) break;
  }
  if (!started) throw invalid('cursor', 'This list has changed. Load it again from the start.');
  return pageFrom(kept, limit);
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
