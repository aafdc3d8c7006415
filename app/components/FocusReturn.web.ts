import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

/**
 * On unmounting, gives the focus back to where it was on mounting. Until then, a sheet that was open is inert.
 * react-native-web leaves such a sheet open to screen readers, and loses the opener of one with an `autoFocus` field.
 */
export function FocusReturn({ children }: PropsWithChildren): ReactNode {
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
