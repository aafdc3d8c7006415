import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { InFront } from '../contexts/inFront';
import { OverlayFocus } from './OverlayFocus';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  /** Android's Back and the Escape key call this too. */
  onClose: () => void;
}

/**
 * A see-through layer over the whole app, which holds the focus. It steps aside while its own screen is covered,
 * or it would hide whatever a link, a toast or the browser's Back has opened.
 */
export function Overlay({ label, onClose, children }: PropsWithChildren<OverlayProps>): ReactElement | null {
  if (!useContext(InFront)) return null;
  return (
    <OverlayFocus>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        aria-label={label}
        onRequestClose={onClose}
      >
        {children}
        <ToastHost />
      </Modal>
    </OverlayFocus>
  );
}
