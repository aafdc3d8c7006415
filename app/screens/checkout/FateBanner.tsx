import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { ButtonProps } from '../../components/Button';
import { useOnline } from '../../contexts/online';
import type { PaymentFate } from '../../hooks/useInterruptedPayments';

/** What became of an interrupted payment for the pair called `title`. */
export function FateBanner({ fate, title, actions }: { fate: PaymentFate; title: string; actions?: ButtonProps[] }): ReactElement {
  const { t } = useTranslation('checkout');
  const online = useOnline();

  switch (fate.status) {
    case 'checking':
      return (
        <Banner
          icon="hourglass-top"
          title={t('fate.checking.title')}
          message={t(`fate.checking.${online ? 'online' : 'offline'}`, { title })}
        />
      );
    case 'paid':
      return <Banner tone="success" title={t('fate.paid.title')} message={t('fate.paid.message', { title })} actions={actions} />;
    case 'unpaid':
      return (
        <Banner
          tone="warning"
          title={t('fate.unpaid.title', { title })}
          message={fate.message ?? t('fate.unpaid.message')}
          actions={actions}
        />
      );
  }
}
