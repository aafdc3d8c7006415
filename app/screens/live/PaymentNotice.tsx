import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ButtonProps } from '../../components/Button';
import { makeStyles } from '../../contexts/theme';
import { useInterruptedPayment, usePaymentFate } from '../../hooks/useInterruptedPayments';
import { FateBanner } from '../checkout/FateBanner';

/** Under every screen, until the buyer has seen how an interrupted payment ended. */
export function PaymentNotice(): ReactElement | null {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { payment, forget } = useInterruptedPayment();
  const fate = usePaymentFate(payment);
  if (!payment || !fate) return null;

  const { listingId } = payment;
  const seen = (label: string, next?: () => void): ButtonProps => ({
    label,
    onPress: () => {
      forget(listingId);
      next?.();
    },
  });
  const onward =
    fate.status === 'paid'
      ? seen(t('fate.viewOrder'), () => navigation.navigate('Order', { id: fate.orderId }))
      : seen(t('fate.backToCheckout'), () => navigation.navigate('Checkout', { listingId }));

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.column}>
        <FateBanner fate={fate} title={payment.title} actions={fate.status === 'checking' ? [] : [seen(t('fate.dismiss')), onward]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: { alignItems: 'center', backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  column: { width: '100%', maxWidth: size.readable, padding: space.sm },
}));
