// A phone's modals and screens return the focus by themselves.
export { Fragment as FocusReturn } from 'react';
