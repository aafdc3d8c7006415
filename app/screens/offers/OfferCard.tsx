import type { Offer } from '@outgrown/rules/api/offers';
import { dollars } from '@outgrown/rules/money';
import { isOpenOffer } from '@outgrown/rules/offers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PairSummary } from '../../components/PairSummary';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import type { OfferGroup } from '../../utils/offerGroups';
import { fitLabel } from '../../utils/pairWords';
import { OfferStanding } from './OfferStanding';

interface OfferCardProps {
  /** On one pair, best first. */
  offers: OfferGroup['offers'];
  buttonsFor: (offer: Offer) => ButtonProps[];
  onOpen: (offer: Offer) => void;
}

export function OfferCard({ offers, buttonsFor, onOpen }: OfferCardProps): ReactElement {
  const { t } = useTranslation('offers');
  const styles = useStyles();
  const [best] = offers;
  const { pair } = best;
  const rivalry = offers.length > 1;

  // Among rivals only the best offer's Accept is filled, so that the card has one dominant action.
  const buttonsOf = (offer: Offer): ButtonProps[] =>
    buttonsFor(offer).map(button => ({
      ...button,
      compact: true,
      ...(offer !== best && button.variant === 'primary' && { variant: 'secondary' }),
    }));

  return (
    <Card role="group" aria-label={pair.title}>
      <PairSummary
        photoId={pair.cover_id}
        title={pair.title}
        detail={t('listed.brief', { fit: fitLabel(pair), price: dollars(pair.price_cents) })}
        onPress={() => onOpen(best)}
      >
        {rivalry && (
          <Text variant="small" color="primary" bold>
            {t('rivals.bestFirst', { count: offers.length })}
          </Text>
        )}
      </PairSummary>
      {offers.map(offer => (
        <View key={offer.id} role="group" aria-label={offer.other_person.display_name} style={styles.offer}>
          <Tappable onPress={() => onOpen(offer)} style={styles.summary}>
            <View style={styles.who}>
              <Avatar user={offer.other_person} size={32} />
              <View style={styles.headline}>
                <Text numberOfLines={1}>{offer.other_person.display_name}</Text>
                <Text variant="caption" color="quiet">
                  {t(`whose.${offer.parent_offer_id ? 'counter' : 'offer'}.${offer.from_role === offer.your_side ? 'yours' : 'theirs'}`)}
                </Text>
              </View>
              <Text variant="title" color={isOpenOffer(offer) || offer.order_id ? 'primary' : 'quiet'}>
                {dollars(offer.amount_cents)}
              </Text>
              <Icon name="chevron-right" size={20} />
            </View>
            <OfferStanding offer={offer} brief />
          </Tappable>
          <ButtonRow buttons={buttonsOf(offer)} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  offer: { gap: space.sm + space.xs, paddingTop: space.sm + space.xs, borderTopWidth: 1, borderTopColor: colors.line },
  summary: { gap: space.sm },
  who: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginRight: -space.xs - 2 },
  headline: { flex: 1 },
}));
