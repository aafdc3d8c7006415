import type { OrderStatus } from '@outgrown/rules/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../utils/theme';
import { StatePill } from './StatePill';

const TONES: Record<OrderStatus, Tone> = {
  paid: 'warning',
  shipped: 'info',
  delivered: 'info',
  completed: 'success',
  claimed: 'error',
  refunded: 'neutral',
  credited: 'neutral',
  cancelled: 'neutral',
};

export function OrderPill({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation('orders');
  return <StatePill label={t(`status.${status}`)} tone={TONES[status]} />;
}
