import type { Address } from '@outgrown/rules/api/accounts';
import type { Quote } from '@outgrown/rules/api/checkout';
import { dollars } from '@outgrown/rules/money';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconNote } from '../../components/IconNote';
import { PairSummary } from '../../components/PairSummary';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOnline } from '../../contexts/online';
import type { PurchaseState } from '../../hooks/usePurchase';
import { hasCode, messageOf } from '../../utils/ApiError';
import { boughtDetail } from '../../utils/orderWords';
import { space } from '../../utils/theme';
import { AddressSheet } from '../addresses/AddressSheet';
import { Countdown } from '../offers/Countdown';
import { FateBanner } from './FateBanner';
import { PaymentSheet } from './PaymentSheet';
import { ShipTo } from './ShipTo';
import { Sums } from './Sums';

interface OrderFormProps {
  quote: Quote;
  addresses: Address[];
  purchase: PurchaseState;
}

export function OrderForm({ quote, addresses, purchase }: OrderFormProps): ReactElement {
  const { t } = useTranslation('checkout');
  const online = useOnline();
  const scroll = useRef<ScrollView>(null);
  const [addressId, setAddressId] = useState<string>();
  const [adding, setAdding] = useState(false);
  // Fixed when the sheet opens, so that no amount changes under the buyer's thumb.
  const [terms, setTerms] = useState<Quote>();

  const { changes, failure, fate, paying } = purchase;
  const { pair, held_until } = quote;
  const address = addresses.find(({ id }) => id === addressId) ?? addresses.at(0);
  const checking = fate?.status === 'checking';
  const declined = hasCode(failure, 'payment_declined');
  const changed = changes.length > 0;
  const hasNews = changed || !!failure || !!fate;

  useEffect(() => {
    if (hasNews) scroll.current?.scrollTo({ y: 0 });
  }, [hasNews]);

  const openSheet = (): void => {
    purchase.review(quote);
    setTerms(quote);
  };
  const closeSheet = (): void => setTerms(undefined);

  const amount = quote.charged_cents > 0 ? dollars(quote.charged_cents, true) : t('withCredit');
  const label = t(changed ? 'continueChanged' : 'continue', { amount });
  const footer = (
    <>
      {!online && <IconNote icon="cloud-off">{t('offline')}</IconNote>}
      {address ? (
        <Button label={label} variant="pay" disabled={!online || checking} onPress={openSheet} />
      ) : (
        <Button label={t('address.add')} icon="add" disabled={!online} onPress={() => setAdding(true)} />
      )}
    </>
  );

  return (
    <Screen scrollRef={scroll} footer={footer}>
      {fate && <FateBanner fate={fate} title={pair.title} />}
      {failure && <Banner tone="error" title={declined ? t('declined') : undefined} message={messageOf(failure)} />}
      {changed && <Banner tone="warning" title={t('changed.heading')} message={changes.join('\n')} />}
      {quote.paying && !hasNews && !paying && <Banner message={t('underWay')} />}
      <Card>
        <PairSummary photoId={pair.cover_id} title={pair.title} detail={boughtDetail(pair)} />
        {!!held_until && (
          <View style={styles.hold}>
            <Text variant="small" color="success" bold>
              {t('held')}
            </Text>
            <Countdown until={held_until} />
          </View>
        )}
        <Sums quote={quote} />
      </Card>
      <ShipTo addresses={addresses} chosen={address} onChoose={setAddressId} onAdd={() => setAdding(true)} />
      <Banner tone="success" icon="verified-user" title={t('protection.title')} message={t('protection.promise')} />

      {adding && <AddressSheet onSaved={({ id }) => setAddressId(id)} onClose={() => setAdding(false)} />}
      {terms && address && (
        <PaymentSheet
          terms={terms}
          address={address}
          paying={paying}
          onPay={() => purchase.pay(terms, address.id, closeSheet)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hold: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm } });
