import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { badField, Refusal } from '../utils/Refusal';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** The first top-level field that holds such text. It reads what the schema let through, so the depth is bounded. */
function unstorableField(value: unknown): string | undefined {
  if (typeof value === 'string') return UNSTORABLE.test(value) ? '' : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  for (const key in value) {
    if (unstorableField((value as Record<string, unknown>)[key]) !== undefined) return key;
  }
  return undefined;
}

/** Used where a schema has no words of its own, since zod's are written for programmers. */
const plainWords: z.core.$ZodErrorMap = issue => {
  const name = String(issue.path?.[0] ?? 'request').replaceAll('_', ' ');
  if (issue.input === undefined || issue.input === null) return `The ${name} is missing.`;
  if (issue.code !== 'too_big' && issue.code !== 'too_small') return `The ${name} is not valid.`;
  const bound =
    issue.code === 'too_big'
      ? `${issue.inclusive ? 'at most' : 'under'} ${issue.maximum}`
      : `${issue.inclusive ? 'at least' : 'over'} ${issue.minimum}`;
  return `The ${name} must be ${bound}${issue.origin === 'string' ? ' characters' : issue.origin === 'array' ? ' items' : ''}.`;
};

function refuse(issues: z.core.$ZodIssue[]): Refusal {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues) {
    if (path[0] !== undefined) fields[String(path[0])] ??= message;
  }
  return new Refusal(400, 'bad_input', issues[0]?.message ?? 'The request is not valid.', { fields });
}

export const checkWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (data: unknown) => {
    // No body reads as an empty one, so that the answer names the fields that are missing.
    const input = data ?? {};
    const result = schema.safeParse(input);
    if (!result.success) {
      if (httpPart === 'params') return { error: new Refusal(404, 'not_found', "We couldn't find that.") };
      return { error: refuse(schema.safeParse(input, { error: plainWords }).error?.issues ?? []) };
    }
    const field = unstorableField(result.data);
    if (field !== undefined) return { error: badField(field, 'That text has a character that we cannot read. Please type it again.') };
    return { value: result.data };
  };
