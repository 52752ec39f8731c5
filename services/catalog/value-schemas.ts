import { z } from 'zod';

import type { Hours } from '@/types/catalog';
import { KUWAIT_OFFSET_MINUTES, MS_PER_MINUTE } from '@/utils/kuwait-time';

// The eastern bound includes Qaruh, the island furthest from the mainland.
const KUWAIT_BOUNDS = { south: 28.5, north: 30.11, west: 46.5, east: 48.85 };
const KUWAIT_OFFSET_MS = KUWAIT_OFFSET_MINUTES * MS_PER_MINUTE;

const TIME_PATTERN = /^\s*(([01]?\d|2[0-3]):[0-5]\d|24:00)\s*$/;
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;
// With the `u` flag, this matches only unpaired surrogates, on which encodeURIComponent throws.
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

export function removeDuplicates<Value>(values: Value[]): Value[] {
  return Array.from(new Set(values));
}

/** Reads an absent value, `null` and blank text as `undefined`. */
export function makeOptional<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return z
    .preprocess((value) => (isBlank(value) ? undefined : value), schema.optional())
    .optional();
}

function isBlank(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

function createRangeSchema(minimum: number, maximum: number, suffix = ''): z.ZodNumber {
  const message = `must be from ${minimum} to ${maximum}${suffix}`;
  return z.number().min(minimum, message).max(maximum, message);
}

/** A list of strings, of which only `knownKeys` are kept. */
export function createKeyListSchema<Key extends string>(
  knownKeys: readonly Key[],
): z.ZodType<Key[]> {
  const isKnownKey = (key: string): key is Key => knownKeys.some((knownKey) => knownKey === key);
  return z.array(textSchema).transform((keys) => removeDuplicates(keys.filter(isKnownKey)));
}

/** A timestamp with no UTC offset is already in Kuwait time. */
function toKuwaitDate(dateOrTimestamp: string): string {
  const kuwaitTimestamp = UTC_OFFSET_PATTERN.test(dateOrTimestamp)
    ? new Date(Date.parse(dateOrTimestamp) + KUWAIT_OFFSET_MS).toISOString()
    : dateOrTimestamp;
  return kuwaitTimestamp.slice(0, 10);
}

/** Rewrites `2027-01-07 09:00:00+0300`, as databases export it, to `2027-01-07T09:00:00+03:00`. */
function normalizeTimestamp(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

function normalizeTime(time: string): string {
  return time.trim().padStart(5, '0').replace('24:00', '00:00');
}

function normalizeHours({ day, open, close }: Hours): Hours {
  const opensNextDay = open.includes('24:00');
  return {
    day: opensNextDay ? (day + 1) % 7 : day,
    open: normalizeTime(open),
    close: normalizeTime(close),
  };
}

export const textSchema = z
  .string()
  .overwrite((text) => text.replace(UNPAIRED_SURROGATE_PATTERN, '').trim());
export const requiredTextSchema = textSchema.min(1, 'must not be empty');
export const optionalTextSchema = makeOptional(textSchema.transform((text) => text || undefined));
export const arabicTextSchema = textSchema.nullish().transform((text) => text ?? '');
export const aliasesSchema = z
  .array(textSchema)
  .transform((aliases) => aliases.filter((alias) => alias !== ''));

export const priceLevelSchema = createRangeSchema(1, 4).int('must be an integer');
export const latitudeSchema = createRangeSchema(
  KUWAIT_BOUNDS.south,
  KUWAIT_BOUNDS.north,
  ' to be in Kuwait',
);
export const longitudeSchema = createRangeSchema(
  KUWAIT_BOUNDS.west,
  KUWAIT_BOUNDS.east,
  ' to be in Kuwait',
);

export const dateSchema = z.iso.date('must be a date, YYYY-MM-DD');
const timestampSchema = z.iso.datetime({ offset: true, local: true });
export const dateOrTimestampSchema = textSchema
  .overwrite(normalizeTimestamp)
  .refine(
    (text) => dateSchema.safeParse(text).success || timestampSchema.safeParse(text).success,
    'must be an ISO 8601 date or timestamp',
  );
export const kuwaitDateSchema = dateOrTimestampSchema.transform(toKuwaitDate).pipe(dateSchema);

// Intervals are most of a feed's values, so each field gets one check and no transform of its own.
const timeSchema = z.string().regex(TIME_PATTERN, 'must be a time from 00:00 to 24:00');

export const hoursSchema = z
  .object({
    day: z.literal([0, 1, 2, 3, 4, 5, 6], 'must be from 0 to 6'),
    open: timeSchema,
    close: timeSchema,
  })
  .transform(normalizeHours);
