import { createContext, useContext, useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { InFront } from '../contexts/inFront';
import { FocusReturn } from './FocusReturn';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  /** Android's Back and the Escape key call this too. */
  onClose: () => void;
  /** Holds typed text, so when its screen is covered it only steps aside, and is there again on return. */
  lasting?: boolean;
}

const WithinOverlay = createContext(false);

/**
 * A see-through layer over the whole app, which holds the focus. It closes when its own screen is covered,
 * or it would hide whatever a link, a toast or the browser's Back has opened.
 */
export function Overlay({ label, onClose, lasting, children }: PropsWithChildren<OverlayProps>): ReactElement | null {
  const stacked = useContext(WithinOverlay);
  const inFront = useContext(InFront);
  const shown = useRef(false);
  const leave = useEffectEvent(() => lasting || onClose());
  useEffect(() => {
    if (shown.current && !inFront) leave();
    shown.current = inFront;
  }, [inFront]);
  if (!inFront) return null;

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
