interface Failure {
  code?: string;
  message?: string;
  cause?: unknown;
}

/** Drizzle wraps the driver's error. */
function causes(error: unknown): Failure[] {
  if (typeof error !== 'object' || error === null) return [];
  return [error, ...causes((error as Failure).cause)];
}

/** A statement was refused only because an earlier one in its transaction had failed. */
export const isAftermath = (error: unknown): boolean => causes(error).some(cause => cause.code === '25P02');

export const isDeadlock = (error: unknown): boolean => causes(error).some(cause => cause.code === '40P01');

// SQLSTATE classes: connection, read-only standby, resources (a full disk), lock wait, shutdown or time-out, and I/O.
const OUTAGE_CODE =
  /^(08...|25006|25P03|53...|55P03|57...|58...|E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|NOSPC|DQUOT))$/;
// pg and libvips give these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout|Client has encountered a conn)|No space left on device/;

/** True when the database is away or a disk is full, so that the same request may succeed later. */
export const isOutage = (error: unknown): boolean =>
  causes(error).some(cause => OUTAGE_CODE.test(cause.code ?? '') || (!cause.cause && OUTAGE_MESSAGE.test(cause.message ?? '')));
