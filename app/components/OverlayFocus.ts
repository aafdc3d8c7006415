// A phone's modal window keeps and returns the focus by itself.
export { Fragment as OverlayFocus } from 'react';
