import { useEffect, type ReactElement } from 'react';
import { Loading } from '../components/Loading';
import { NotLoaded } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useAddresses } from '../hooks/useAddresses';
import { usePurchase } from '../hooks/usePurchase';
import type { StackProps } from '../navigation/routes';
import { JustSold } from './checkout/JustSold';
import { OrderForm } from './checkout/OrderForm';

function PairCheckout({ navigation, route }: StackProps<'Checkout'>): ReactElement {
  const { listingId } = route.params;
  const purchase = usePurchase(listingId);
  const addresses = useAddresses();
  const { quote, gone, orderId } = purchase;

  useEffect(() => {
    if (orderId) navigation.replace('Order', { id: orderId });
  }, [navigation, orderId]);

  if (orderId) return <Loading />;
  if (gone) return <JustSold listingId={listingId} message={gone.message} quote={quote.data} />;
  if (quote.data && addresses.data) return <OrderForm quote={quote.data} addresses={addresses.data} purchase={purchase} />;
  return (
    <Screen>
      <NotLoaded query={quote.data ? addresses : quote} />
    </Screen>
  );
}

/** The navigator reuses an open Checkout for another pair; nothing of the first may carry over. */
export const CheckoutScreen = (props: StackProps<'Checkout'>): ReactElement => (
  <PairCheckout key={props.route.params.listingId} {...props} />
);
