import { useEffect } from 'react';

/** While this is mounted, the browser asks before the page is reloaded or closed. */
export function UnloadGuard(): null {
  useEffect(() => {
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, []);
  return null;
}
