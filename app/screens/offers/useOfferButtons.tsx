import type { Offer } from '@outgrown/rules/api/offers';
import { offerActions, offerBounds, type OfferAction } from '@outgrown/rules/offers';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import { useOnline } from '../../contexts/online';
import { AnswerSheet } from './AnswerSheet';
import { CounterSheet } from './CounterSheet';

const LOOKS: Record<OfferAction, ButtonProps['variant']> = {
  accept: 'primary',
  counter: 'secondary',
  decline: 'text',
  withdraw: 'text',
  pay: 'pay',
};

interface OfferButtons {
  /** What the viewer may do with an offer, the main action last. */
  buttonsFor: (offer: Offer) => ButtonProps[];
  /** Belongs outside any list: a row can go away while its sheet is open. */
  sheet: ReactElement | undefined;
}

function possibleActions(offer: Offer): OfferAction[] {
  const { least, most } = offerBounds(offer.pair.price_cents, offer);
  return offerActions(offer, offer.your_side).filter(action => action !== 'counter' || least <= most);
}

export function useOfferButtons(): OfferButtons {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const online = useOnline();
  const [open, setOpen] = useState<{ offer: Offer; action: Exclude<OfferAction, 'pay'> }>();
  const close = (): void => setOpen(undefined);

  const buttonsFor = (offer: Offer): ButtonProps[] => {
    const { order_id } = offer;
    if (order_id)
      return [{ label: t('action.order'), variant: 'secondary', onPress: () => navigation.navigate('Order', { id: order_id }) }];
    return possibleActions(offer)
      .reverse()
      .map(action => ({
        label: t(`action.${action === 'withdraw' && offer.status === 'accepted' ? 'giveUp' : action}`),
        variant: LOOKS[action],
        disabled: !online,
        onPress: () => (action === 'pay' ? navigation.navigate('Checkout', { listingId: offer.listing_id }) : setOpen({ offer, action })),
      }));
  };

  const sheet =
    open &&
    (open.action === 'counter' ? (
      <CounterSheet offer={open.offer} onClose={close} />
    ) : (
      <AnswerSheet offer={open.offer} answer={open.action} onClose={close} />
    ));
  return { buttonsFor, sheet };
}
