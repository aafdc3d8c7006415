import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useOrderAction } from '../../hooks/useOrder';
import type { OrderFacts } from '../../utils/orderWords';

const VARIANTS = { cancel: 'danger', receive: 'primary', complete: 'pay' } as const;

interface ConfirmStepProps {
  orderId: string;
  step: keyof typeof VARIANTS;
  facts: OrderFacts;
  onClose: () => void;
}

export function ConfirmStep({ orderId, step, facts, onClose }: ConfirmStepProps): ReactElement {
  const { t } = useTranslation('orders');
  const action = useOrderAction(orderId, step);
  return (
    <ConfirmSheet
      visible
      title={t(`confirm.${step}.title`)}
      message={t(`confirm.${step}.message`, facts)}
      confirmLabel={t(`confirm.${step}.yes`, facts)}
      cancelLabel={t(`confirm.${step}.no`)}
      variant={VARIANTS[step]}
      busy={action.isPending}
      error={action.error}
      onConfirm={() => action.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
