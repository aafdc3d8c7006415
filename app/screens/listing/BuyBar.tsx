import type { Listing } from '@outgrown/rules/api/listings';
import { dollars } from '@outgrown/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useOnline } from '../../contexts/online';
import { useNow } from '../../hooks/useNow';
import { momentText } from '../../utils/moments';
import { takeHomeText } from '../../utils/offerWords';
import { MakeOfferSheet } from '../offers/MakeOfferSheet';
import { StandingRow, type StandingRowProps } from './StandingRow';

interface BuyBarProps {
  listing: Listing;
  /** Buy now names the price, for a screen that shows other amounts too. */
  priced?: boolean;
}

/** The footer of a pair for anyone but its seller: where they stand, and what they can do. */
export function BuyBar({ listing, priced }: BuyBarProps): ReactElement {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const disabled = !useOnline();
  const now = useNow(60_000);
  const [offering, setOffering] = useState(false);

  const checkOut = (label: string): ButtonProps => ({
    label,
    variant: 'pay',
    disabled,
    onPress: () => navigation.navigate('Checkout', { listingId: listing.id }),
  });

  function choose(): { row?: StandingRowProps; buttons?: ButtonProps[] } {
    const { offer, order_id, held_for_you } = listing.standing;
    const say = (
      key: 'bought' | 'held' | 'waiting' | 'countered' | 'paying' | 'reserved' | 'sold'
    ): Pick<StandingRowProps, 'title' | 'detail'> => {
      const words = {
        amount: offer && dollars(offer.amount_cents),
        until: offer && momentText(offer.expires_at, now),
        money: offer && takeHomeText('buyer', offer.amount_cents, listing.shipping_cents),
      };
      return { title: t(`standing.${key}.title`, words), detail: t(`standing.${key}.detail`, words) };
    };
    const onPress = offer ? (): void => navigation.navigate('Negotiation', { id: offer.id }) : undefined;
    const buyNow = checkOut(priced || offer ? t('action.buyAt', { price: dollars(listing.price_cents) }) : t('action.buy'));

    if (order_id)
      return {
        row: { ...say('bought'), icon: 'check-circle', tone: 'success', onPress: () => navigation.navigate('Order', { id: order_id }) },
      };
    if (offer?.status === 'accepted')
      return { row: { ...say('held'), icon: 'lock-clock', tone: 'success', onPress }, buttons: [checkOut(t('action.pay'))] };
    if (held_for_you) return { row: { ...say('paying'), icon: 'hourglass-top', tone: 'info' }, buttons: [checkOut(t('action.finish'))] };
    if (listing.status === 'reserved') return { row: { ...say('reserved'), icon: 'lock-clock', tone: 'neutral' } };
    if (listing.status !== 'active') return { row: { ...say('sold'), icon: 'sell', tone: 'neutral' } };
    if (!offer)
      return { buttons: [{ label: t('action.offer'), variant: 'secondary', disabled, onPress: () => setOffering(true) }, buyNow] };

    const atFullPrice: ButtonProps = { ...buyNow, variant: 'secondary' };
    if (offer.from_role === 'buyer')
      return { row: { ...say('waiting'), icon: 'hourglass-top', tone: 'info', onPress }, buttons: [atFullPrice] };
    return {
      row: { ...say('countered'), icon: 'local-offer', tone: 'warning', onPress },
      buttons: [atFullPrice, { label: t('action.answer'), onPress }],
    };
  }

  const { row, buttons = [] } = choose();
  return (
    <>
      {row && <StandingRow {...row} />}
      <ButtonRow buttons={buttons} />
      {offering && <MakeOfferSheet pair={listing} onClose={() => setOffering(false)} />}
    </>
  );
}
