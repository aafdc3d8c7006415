import type { Address } from '@outgrown/rules/api/accounts';
import type { Quote } from '@outgrown/rules/api/checkout';
import { dollars } from '@outgrown/rules/money';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconNote } from '../../components/IconNote';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useOnline } from '../../contexts/online';
import { addressParts } from '../../utils/orderWords';
import { fitLabel } from '../../utils/pairWords';

/** The pay button appears where Checkout's own was, so the second half of a double tap must not reach it. */
const DOUBLE_TAP_MS = 350;

interface PaymentSheetProps {
  terms: Quote;
  address: Address;
  paying: boolean;
  onPay: () => void;
  onClose: () => void;
}

/** Open for as long as it is mounted, and cannot be closed while the payment is on its way. */
export function PaymentSheet({ terms, address, paying, onPay, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation('checkout');
  const online = useOnline();
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const { pair, charged_cents, credit_used_cents, test_payments } = terms;
  const amount = dollars(charged_cents, true);
  const byCard = charged_cents > 0;
  const label = paying ? t('sheet.paying') : byCard ? t('sheet.pay', { amount }) : t('sheet.payByCredit');

  const footer = (
    <>
      {!online && <IconNote icon="cloud-off">{t('offline')}</IconNote>}
      <Button label={label} icon="lock" variant="pay" busy={paying} disabled={!armed || (!online && !paying)} onPress={onPay} />
    </>
  );

  return (
    <Sheet visible title={t('sheet.title')} onClose={() => paying || onClose()} footer={footer}>
      <View accessible>
        <Text variant="hero" color="primary" center>
          {amount}
        </Text>
        <Text center>{pair.title}</Text>
        <Text variant="small" color="quiet" center>
          {fitLabel(pair)}
        </Text>
      </View>
      <IconNote icon="local-shipping">{t('sheet.to', { name: address.name, address: addressParts(address).join(', ') })}</IconNote>
      {credit_used_cents > 0 && (
        <IconNote icon="account-balance-wallet">
          {t(byCard ? 'sheet.creditPart' : 'sheet.creditWhole', { credit: dollars(credit_used_cents, true) })}
        </IconNote>
      )}
      <IconNote icon="verified-user">{t('sheet.held')}</IconNote>
      {test_payments && <Banner tone="warning" icon="science" title={t('sheet.test.title')} message={t('sheet.test.message')} />}
    </Sheet>
  );
}
