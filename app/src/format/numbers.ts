import { readTypedNumber, writeTypedNumber } from '@pacemark/domain/typed-number';
import { getLocales } from 'expo-localization';
import * as z from 'zod';

const decimalMark = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

const signed = (value: number, text: string) => (value < 0 ? `−${text}` : text);

/** Thousands are parted by a space, which no locale reads as a decimal mark. */
export function formatNumber(value: number): string {
  const [whole = '', fraction] = String(Math.abs(value)).split('.');
  const grouped = whole.length > 4 ? whole.replace(/\B(?=(\d{3})+$)/g, '\u00a0') : whole;
  return signed(value, fraction ? `${grouped}${decimalMark}${fraction}` : grouped);
}

export const formatAmount = (value: number, unit: string) =>
  `${formatNumber(value)} ${unit}`.trim();

/** Always one decimal: "25.0". */
export const formatPoints = (value: number) =>
  signed(value, Math.abs(value).toFixed(1).replace('.', decimalMark));
export const formatPercent = (value: number | null) =>
  value === null ? 'No data' : `${formatPoints(value)}%`;
/** With its sign: "+1.0", "−6.5". */
export const formatChange = (value: number) => `${value > 0 ? '+' : ''}${formatPoints(value)}`;

export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const toTyped = (value: number) => writeTypedNumber(value, decimalMark);

/** The number that typed text stands for, or `null` while it stands for none. */
export function fromTyped(text: string): number | null {
  const read = readTypedNumber(text, decimalMark);
  return 'value' in read ? read.value : null;
}

/** A form field that is typed as text and must then pass the server's own `rule`. */
export const typedNumber = (rule: z.ZodType<number, number>) =>
  z
    .string()
    .transform((text, context) => {
      const read = readTypedNumber(text, decimalMark);
      if ('value' in read) return read.value;
      context.addIssue({ code: 'custom', message: read.error });
      return z.NEVER;
    })
    .pipe(rule);
