import { z } from 'zod';
import { LIMITS } from '../limits';
import { SIZE_SYSTEMS } from '../sizes';
import type { Problem } from '../text';

export const id = z.uuid('This is not a valid id').toLowerCase();
export const idParams = z.object({ id });
export const cents = z.int32('An amount is a whole number of cents');

/** A Date on the server, ISO 8601 on the wire. So a reply is `z.output` to the server and `z.input` to the app. */
export const moment = z.codec(z.iso.datetime(), z.date(), { decode: text => new Date(text), encode: date => date.toISOString() });

export const sizeFields = { size_system: z.enum(SIZE_SYSTEMS), size_value: z.number() };

/** For `.superRefine`: refuses with the same words that the app shows inline. */
export function rule<T>(problemOf: (value: T) => Problem, field?: string): (value: T, context: z.RefinementCtx) => void {
  return (value, context) => {
    const message = problemOf(value);
    if (message) context.addIssue({ code: 'custom', message, path: field ? [field] : [] });
  };
}

const LIMIT_RANGE = `The limit must be a whole number from 1 to ${LIMITS.largestPage}`;
export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number(LIMIT_RANGE).int(LIMIT_RANGE).min(1, LIMIT_RANGE).max(LIMITS.largestPage, LIMIT_RANGE).default(LIMITS.defaultPage),
});

export function pageOf<T extends z.ZodType>(item: T): z.ZodObject<{ items: z.ZodArray<T>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

/** All that others see of a user. */
export const person = z.object({
  id,
  display_name: z.string(),
  avatar_url: z.string().nullable(),
  rating_avg: z.number().nullable(),
  rating_count: z.int(),
});
export type Person = z.input<typeof person>;
