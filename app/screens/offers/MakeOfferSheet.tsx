import type { PairCard } from '@outgrown/rules/api/listings';
import { dollars } from '@outgrown/rules/money';
import { leastOffer } from '@outgrown/rules/offers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useMakeOffer } from '../../hooks/useOffers';
import { useOpenTab } from '../../hooks/useOpenTab';
import { hasCode } from '../../utils/ApiError';
import { discountSuggestions } from '../../utils/offerSuggestions';
import { showToast } from '../../utils/toast';
import { AmountSheet } from './AmountSheet';
import { LookElsewhere } from './LookElsewhere';

export function MakeOfferSheet({ pair, onClose }: { pair: PairCard; onClose: () => void }): ReactElement {
  const { t } = useTranslation('offers');
  const openTab = useOpenTab();
  const making = useMakeOffer(({ status, amount_cents }) => {
    // Declined on the spot: the sheet stays, ready for a higher amount.
    if (status === 'declined') return;
    onClose();
    showToast({ tone: 'success', message: t(status === 'accepted' ? 'sent.accepted' : 'sent.offer', { amount: dollars(amount_cents) }) });
    openTab({ screen: 'Offers', params: { box: 'sent' } });
  });
  const declined = making.data?.status === 'declined' && making.data;
  const gone = hasCode(making.error, 'just_sold') && making.error;

  return (
    <AmountSheet
      title={t('make.title')}
      pair={pair}
      side="buyer"
      hint={t('make.least', { least: dollars(leastOffer(pair.price_cents)) })}
      suggestions={discountSuggestions(pair.price_cents)}
      notice={declined && <Banner tone="warning" message={t('make.declined', { amount: dollars(declined.amount_cents) })} />}
      sending={making}
      onSend={amount_cents => making.mutate({ listing_id: pair.id, amount_cents })}
      onClose={onClose}
    >
      {gone && (
        <Sheet visible title={gone.message} onClose={onClose} footer={<LookElsewhere size={pair} />}>
          <Text>{t('make.tooLate')}</Text>
        </Sheet>
      )}
    </AmountSheet>
  );
}
