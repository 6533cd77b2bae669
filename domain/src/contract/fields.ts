import * as z from 'zod';
import { amountScale, weightScale } from '../decimal.ts';
import { limits } from '../limits.ts';

/** NUL and half a surrogate pair, which a database cannot store as given. */
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

export const optionalText = (max: number) =>
  z
    .string('Enter some text.')
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'This text holds a character that cannot be kept.');

/** `missing` is the message for an empty value, such as "Enter a title." */
export const requiredText = (max: number, missing: string) => optionalText(max).min(1, missing);

export const id = z.string('Choose one.').regex(/^[\w-]{1,64}$/, 'Choose one.');
export const idList = (max: number) =>
  z
    .array(id)
    .max(max, `Choose at most ${max}.`)
    .overwrite((ids) => [...new Set(ids)]);

export const date = z.iso
  .date('Enter a real date, as YYYY-MM-DD.')
  .refine(
    (value) => value >= limits.earliestDate && value <= limits.latestDate,
    `Enter a date from ${limits.earliestDate} to ${limits.latestDate}.`,
  );
export const instant = z.iso.datetime({ offset: true, error: 'Enter a date and time.' });

export const amount = z
  .number('Enter a number.')
  .gt(0, 'Enter a number above 0.')
  .lt(limits.amount, 'Enter a number below a trillion.')
  .refine(amountScale.holds, `Use at most ${amountScale.decimals} decimals.`);

export const weight = z
  .number('Enter a number.')
  .min(1, 'Enter a weight from 1 to 100.')
  .max(100, 'Enter a weight from 1 to 100.')
  .refine(weightScale.holds, `Use at most ${weightScale.decimals} decimals.`);

export const reason = requiredText(limits.note, 'Give a reason.');
export const search = optionalText(limits.name).optional();

export const byId = z.object({ id });
export const noFields = z.object({});

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^[\w:-]{1,100}$/, 'This cursor is not one that the server gave.')
    .optional(),
  limit: z.coerce
    .number<number>('Enter a whole number.')
    .int('Enter a whole number.')
    .min(1, 'Ask for at least 1.')
    .max(limits.pageSize, `Ask for at most ${limits.pageSize}.`)
    .default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Enough of a person to show who did something. */
export const actor = z.object({ id, displayName: z.string(), avatarUrl: z.string().nullable() });
export type Actor = z.infer<typeof actor>;

export const problem = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })),
});
export type Problem = z.infer<typeof problem>;
