import type { Order } from '@outgrown/rules/api/orders';
import type { Side } from '@outgrown/rules/states';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardActions } from '../../components/CardActions';
import { ListingAsBought } from '../../components/ListingAsBought';
import { OrderedPair } from '../../components/OrderedPair';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { otherParty } from '../../utils/orderWords';

export function PairBought({ order, side }: { order: Order; side: Side }): ReactElement {
  const { t } = useTranslation('orders');
  const [open, setOpen] = useState(false);
  return (
    <Card>
      <Text variant="small" bold>
        {otherParty(order, side)}
      </Text>
      <OrderedPair order={order} />
      <CardActions>
        <Button variant="text" compact label={t('listing.open')} onPress={() => setOpen(true)} />
      </CardActions>
      <Sheet visible={open} title={t('listing.title')} onClose={() => setOpen(false)}>
        <ListingAsBought listing={order.listing} />
      </Sheet>
    </Card>
  );
}
