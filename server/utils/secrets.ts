import { createHash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** What the database keeps in place of a token, a code or a link. */
export const digest = (secret: string): string => createHash('sha256').update(secret).digest('base64url');
