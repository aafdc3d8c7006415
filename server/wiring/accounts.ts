import type { Core } from './Core';

export interface AccountServices {
  sessions: { authenticate(token: string): string | undefined | Promise<string | undefined> };
}

export function wireAccounts(_core: Core): AccountServices {
  return { sessions: { authenticate: () => undefined } };
}
