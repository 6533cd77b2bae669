import quickselect from 'quickselect';

/** Items in order. An array is one; `ranked` makes one that is sorted only as far as it is read. */
export interface Ranking<Item> {
  length: number;
  slice(start: number, end: number): Item[];
}

/** Reorders `entries` as it is read. `compare` must leave no ties, or pages could overlap. */
export function ranked<Entry>(
  entries: Entry[],
  compare: (first: Entry, second: Entry) => number,
): Ranking<Entry> {
  return {
    length: entries.length,
    slice(start, end) {
      if (end < entries.length) quickselect(entries, end, 0, entries.length - 1, compare);
      return entries.slice(0, end).sort(compare).slice(start);
    },
  };
}

export const mapRanking = <Entry, Item>(
  ranking: Ranking<Entry>,
  toItem: (entry: Entry) => Item,
): Ranking<Item> => ({
  length: ranking.length,
  slice: (start, end) => ranking.slice(start, end).map(toItem),
});
