import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 1024;
const COLUMN_WIDTHS = { form: 480, list: 800, dashboard: 1200 };
export type ColumnWidth = keyof typeof COLUMN_WIDTHS;

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

/** The style that centres content in a column, inside the page's gutters. */
export function useColumn(width: ColumnWidth) {
  const gutter = useIsWide() ? 24 : 16;
  return {
    width: '100%',
    maxWidth: COLUMN_WIDTHS[width] + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  } as const;
}

/** For words in a wrapping row: the room that they keep grows with the text size. */
export function useShareOfRow(leastWidth: number) {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: leastWidth * fontScale };
}
