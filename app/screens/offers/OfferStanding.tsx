import type { Offer } from '@outgrown/rules/api/offers';
import { isOpenOffer } from '@outgrown/rules/offers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatePill } from '../../components/StatePill';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { describeOffer, takeHomeText } from '../../utils/offerWords';
import { space } from '../../utils/theme';
import { Countdown } from './Countdown';

/** Whose turn it is, how long is left and what the viewer would pay or get; or why the offer ended. */
export function OfferStanding({ offer, brief }: { offer: Offer; brief?: boolean }): ReactElement {
  const { label, tone, why } = describeOffer(offer, useNow(60_000));
  const open = isOpenOffer(offer);

  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <StatePill label={label} tone={tone} />
        {open && <Countdown until={offer.expires_at} />}
      </View>
      {open && (
        <Text variant={brief ? 'small' : 'heading'} color={brief ? 'quiet' : 'text'}>
          {takeHomeText(offer.your_side, offer.amount_cents, offer.pair.shipping_cents)}
        </Text>
      )}
      {!(brief && open) && (
        <Text variant={brief || open ? 'small' : 'body'} color={brief || open ? 'quiet' : 'text'} aria-live={brief ? 'off' : 'polite'}>
          {why}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
