export type DecimalMark = '.' | ',';
export type TypedNumber = { value: number } | { error: string };

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three; with commas also the Indian groups of two, as in 12,34,567. */
const GROUPED = /^([1-9]\d{0,2}([.,' ])(?:\d{3}\2|\d{2}(?=,)\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
/** A double holds 15 digits exactly. */
const EXACT_DIGITS = 15;

/** Latin digits and plain marks for what other keypads and pasted text produce. */
function normalise(text: string): string {
  // Only spaces and full-width forms are folded: folding everything would read 10² as 102.
  return text
    .replace(/[\s\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u2019/g, "'")
    .trim();
}

function fromDigits(whole: string, fraction = ''): TypedNumber {
  const significant = whole.replace(/^0+/, '') + fraction.replace(/0+$/, '');
  if (significant.length > EXACT_DIGITS) return { error: 'This number has too many digits.' };
  return { value: Number(`0${whole}.${fraction}0`) };
}

/**
 * Reads a number as a person typed it. The device's own decimal mark always counts as one; the
 * other counts as one wherever it could not be a thousands separator.
 */
export function readTypedNumber(typed: string, localMark: DecimalMark): TypedNumber {
  const text = normalise(typed).replace(/\u066b/g, localMark);
  if (text === '') return { error: 'Enter a number.' };
  if (/^[-\u2212]/.test(text)) return { error: 'Enter a number above 0.' };

  const plain = /\d/.test(text) ? PLAIN.exec(text) : null;
  const grouped = GROUPED.exec(text);
  if (plain) {
    const [, whole = '', fraction = ''] = plain;
    if (grouped && !text.includes(localMark)) {
      const readings = `${whole}${fraction} or ${whole}${localMark}${fraction}`;
      return { error: `“${text}” could mean ${readings}. Type one of those.` };
    }
    return fromDigits(whole, fraction);
  }
  if (grouped) return fromDigits((grouped[1] ?? '').replace(/\D/g, ''), grouped[3]);
  return { error: `Use only digits and one decimal mark, such as 12${localMark}5.` };
}

/** The text that `readTypedNumber` reads back as this value. */
export const writeTypedNumber = (value: number, localMark: DecimalMark) =>
  String(value).replace('.', localMark);
