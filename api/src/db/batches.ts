/** Few enough rows that one statement stays under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 500;

/** Runs `statement` for each slice of `rows`, and not at all when there are none. */
export async function inBatches<Row>(
  rows: readonly Row[],
  statement: (batch: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await statement(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}
