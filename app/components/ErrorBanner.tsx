import type { ReactElement } from 'react';
import { messageOf } from '../utils/ApiError';
import { Banner } from './Banner';

/** Says why an action failed, or draws nothing. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  return error ? <Banner tone="error" message={messageOf(error)} /> : null;
}
