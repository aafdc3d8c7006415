import { t } from 'i18next';

export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
  [detail: string]: unknown;
}

/** A request that failed. `message` is always fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  /** `status` is null when no answer came: code `offline` (never sent) or `no_reply` (may have been carried out). */
  constructor(
    readonly status: number | null,
    readonly body: ErrorBody
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }

  /** The server said no, and asking again will not change that. */
  get refused(): boolean {
    return this.status !== null && this.status < 500;
  }
}

export const hasCode = (error: unknown, ...codes: string[]): error is ApiError => error instanceof ApiError && codes.includes(error.code);

export const hasStatus = (error: unknown, ...statuses: number[]): error is ApiError =>
  error instanceof ApiError && error.status !== null && statuses.includes(error.status);

export const messageOf = (error: unknown): string => (error instanceof ApiError ? error.message : t('errors.unexpected'));
