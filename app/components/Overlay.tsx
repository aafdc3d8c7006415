import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { InFront } from '../contexts/inFront';
import { FocusReturn } from './FocusReturn';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  /** Android's Back and the Escape key call this too. */
  onClose: () => void;
}

const WithinOverlay = createContext(false);

/**
 * A see-through layer over the whole app, which holds the focus. It steps aside while its own screen is covered,
 * or it would hide whatever a link, a toast or the browser's Back has opened.
 */
export function Overlay({ label, onClose, children }: PropsWithChildren<OverlayProps>): ReactElement | null {
  const stacked = useContext(WithinOverlay);
  if (!useContext(InFront)) return null;

  const content = (
    <WithinOverlay value>
      {children}
      <ToastHost />
    </WithinOverlay>
  );
  // When two modals close together, iOS dismisses only the upper one, and the lower stays to swallow every touch.
  if (stacked && Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <FocusReturn>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        aria-label={label}
        onRequestClose={onClose}
      >
        {content}
      </Modal>
    </FocusReturn>
  );
}
