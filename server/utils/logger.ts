import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

const EMAIL = /[^\s<>"'@/]+@[^\s<>"'@/]+/g;

/** Drizzle puts a query's values in its message and PostgreSQL quotes them, so neither is logged as it comes. */
function describeError(error: unknown): object {
  if (typeof error !== 'object' || error === null) return { type: typeof error };
  const { name, message = '', stack = '', cause, code, constraint, severity } = error as Error & Record<string, string | undefined>;
  const text = severity ? message.replace(/: ".*/s, '') : message.replace(/\nparams: .*/s, '');
  return {
    type: name,
    message: text.replace(EMAIL, '[address]'),
    code,
    constraint,
    stack: stack
      .replace(message, '')
      .match(/^ +at .*/gm)
      ?.join('\n'),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

/** JSON lines. Log ids, never what a person typed; pass an error as `err`. */
export function createLogger(level: string, destination: DestinationStream = process.stderr): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
    },
    destination
  );
}
