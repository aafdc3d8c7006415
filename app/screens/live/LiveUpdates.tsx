import type { ReactElement } from 'react';
import { useLiveEvents } from '../../hooks/useLiveEvents';
import { PaymentNotice } from './PaymentNotice';

/** Mounted once, under the signed-in navigator. */
export function LiveUpdates(): ReactElement {
  useLiveEvents();
  return <PaymentNotice />;
}
