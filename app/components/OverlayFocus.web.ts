import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

/**
 * react-native-web leaves an overlay that lies under another open to screen readers,
 * and cannot return the focus from one whose field took it with `autoFocus`.
 */
export function OverlayFocus({ children }: PropsWithChildren): ReactNode {
  const [{ opener, under }] = useState(() => ({
    opener: document.activeElement as HTMLElement | null,
    under: document.querySelector('[role=dialog]')?.closest('body > *'),
  }));

  useEffect(() => {
    under?.setAttribute('inert', '');
    return () => {
      under?.removeAttribute('inert');
      // After the closing overlay has let go of the focus, and unless a new one has taken it.
      queueMicrotask(() => (under || !document.querySelector('[role=dialog]')) && opener?.focus({ preventScroll: true }));
    };
  }, [opener, under]);

  return children;
}
