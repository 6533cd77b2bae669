import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { TableQuery } from '@pacemark/domain/contract/insights-fields';
import { pointScale } from '@pacemark/domain/decimal';
import type { Ranking } from '@pacemark/domain/insights/ranking';
import { FULL_PROGRESS } from '@pacemark/domain/progress';
import { invalid } from '@pacemark/domain/refusal';
import { csvFormatValue, dsvFormat } from 'd3-dsv';
import { Download } from '../http/handlers.ts';

const ROWS_PER_CHUNK = 500;

type Cell = string | number | boolean | null | undefined;
/** A spreadsheet's headings, each with how to read its cell. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

/** Sorted entries, of which only those that are sent are made into rows. */
export interface Table<Entry, Row> {
  /** The start of the file's name. */
  name: string;
  entries: Ranking<Entry>;
  toRow: (entry: Entry) => Row;
  columns: Columns<Row>;
}

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
/** Where the decimal mark is a comma, spreadsheets split at semicolons. */
const semicolons = dsvFormat(';');
const NEEDS_ESCAPING = new RegExp(`${FORMULA_START.source}|[",;\r\n]`);

/** From -100 to 100 in tenths, as nearly every figure is. Printing a decimal is slow. */
const POINT_TEXTS = Array.from({ length: 2 * FULL_PROGRESS + 1 }, (_, place) =>
  String(pointScale.fromScaled(place - FULL_PROGRESS)),
);
const numberText = (value: number) =>
  (pointScale.holds(value) && POINT_TEXTS[pointScale.toScaled(value) + FULL_PROGRESS]) ||
  String(value);

function toField(cell: Cell): string {
  if (typeof cell === 'number') return numberText(cell);
  if (typeof cell !== 'string') return String(cell ?? '');
  if (!NEEDS_ESCAPING.test(cell)) return cell;
  const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
  return text.includes(';') ? semicolons.formatValue(text) : csvFormatValue(text);
}

async function* linesOf<Entry, Row>({ entries, toRow, columns }: Table<Entry, Row>) {
  yield `${BYTE_ORDER_MARK}${Object.keys(columns).map(toField).join(',')}\r\n`;
  const cells = Object.values(columns);
  const toLine = (row: Row) => `${cells.map((cellOf) => toField(cellOf(row))).join(',')}\r\n`;
  const all = entries.slice(0, entries.length);
  for (let start = 0; start < all.length; start += ROWS_PER_CHUNK) {
    const chunk = all.slice(start, start + ROWS_PER_CHUNK);
    yield chunk.map((entry) => toLine(toRow(entry))).join('');
    await letOthersRun();
  }
}

export function toCsv<Entry, Row>(table: Table<Entry, Row>): Download {
  const fileName = `${table.name.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')}.csv`;
  const content = Readable.from(linesOf(table), { objectMode: false });
  return new Download(fileName, 'text/csv; charset=utf-8', content);
}

/** One page, with the `totals` that go above it, or all rows as CSV. A cursor counts rows. */
export function answerWith<Entry, Row, Totals extends object = object>(
  table: Table<Entry, Row>,
  { format, cursor = '0', limit }: TableQuery,
  totals = {} as Totals,
) {
  if (format === 'csv') return toCsv(table);
  if (!/^\d{1,9}$/.test(cursor)) {
    throw invalid('cursor', 'This cursor is not one that the server gave.');
  }
  const { entries, toRow } = table;
  const end = Number(cursor) + limit;
  return {
    items: entries.slice(Number(cursor), end).map((entry) => toRow(entry)),
    nextCursor: end < entries.length ? String(end) : null,
    total: entries.length,
    ...totals,
  };
}
