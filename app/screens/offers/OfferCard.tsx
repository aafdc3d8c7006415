import type { Offer } from '@outgrown/rules/api/offers';
import { isOpenOffer } from '@outgrown/rules/offers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { CardActions } from '../../components/CardActions';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import type { OfferGroup } from '../../utils/offerGroups';
import { whoseAmount } from '../../utils/offerWords';
import { OfferedPair } from './OfferedPair';
import { OfferStanding } from './OfferStanding';
import { PersonAmount } from './PersonAmount';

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
  // A lone button, such as Withdraw, is there if wanted but is no call to act.
  const buttons = best.status === 'countered' ? [{ label: t('action.latest'), onPress: () => onOpen(best) }] : buttonsOf(best);
  const aside = !rivalry && buttons.length === 1 ? buttons[0] : undefined;

  return (
    <Card role="group" aria-label={pair.title}>
      <OfferedPair pair={pair} side={best.your_side} onPress={() => onOpen(best)}>
        {rivalry && (
          <Text variant="small" color="primary" bold>
            {t('rivals.bestFirst', { count: offers.length })}
          </Text>
        )}
      </OfferedPair>
      {offers.map(offer => (
        <View key={offer.id} role="group" aria-label={offer.other_person.display_name} style={styles.offer}>
          <Tappable onPress={() => onOpen(offer)} style={styles.summary}>
            <PersonAmount
              person={offer.other_person}
              caption={whoseAmount(offer, offer.your_side)}
              cents={offer.amount_cents}
              ended={!isOpenOffer(offer) && !offer.order_id}
            />
            <OfferStanding offer={offer} brief />
          </Tappable>
          {!aside && <ButtonRow buttons={buttonsOf(offer)} />}
        </View>
      ))}
      {aside && (
        <CardActions>
          <Button {...aside} variant="text" compact />
        </CardActions>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  offer: { gap: space.sm + space.xs, paddingTop: space.sm + space.xs, borderTopWidth: 1, borderTopColor: colors.line },
  summary: { gap: space.sm },
}));
