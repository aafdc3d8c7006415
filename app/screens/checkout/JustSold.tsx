import type { Quote } from '@outgrown/rules/api/checkout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useListing } from '../../hooks/useListing';
import { useOpenTab } from '../../hooks/useOpenTab';
import { MoreInSize } from '../pairs/MoreInSize';

interface JustSoldProps {
  listingId: string;
  /** The server's words: sold, or no longer available. */
  message: string;
  /** The last quote, if one came before the pair went. */
  quote: Quote | undefined;
}

export function JustSold({ listingId, message, quote }: JustSoldProps): ReactElement {
  const { t } = useTranslation('checkout');
  const openTab = useOpenTab();
  const pair = useListing(listingId).data ?? quote?.pair;
  const browse = (): void => openTab({ screen: 'Home' });

  return (
    <Screen footer={<Button label={t('gone.browse')} onPress={browse} />}>
      <EmptyState icon="sell" title={message} hint={t('gone.hint')} />
      {pair && <MoreInSize pair={pair} />}
    </Screen>
  );
}
