import type { Order } from '@outgrown/rules/api/orders';
import { isFinal } from '@outgrown/rules/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressLines } from '../../components/AddressLines';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardActions } from '../../components/CardActions';
import { Text } from '../../components/Text';
import { TrackingLine } from '../../components/TrackingLine';

export function DeliveryCard({ order, onCorrect }: { order: Order; onCorrect?: () => void }): ReactElement | null {
  const { t } = useTranslation('orders');
  if (isFinal(order.status) && !order.tracking) return null;
  // An unfinished order always has an address, unless it was read from the device's cache.
  const addressed = order.ship_to !== null || !isFinal(order.status);

  return (
    <Card title={t('shipping.title')}>
      {addressed && (
        <View>
          <Text variant="small" color="quiet">
            {t('shipping.shipTo')}
          </Text>
          {order.ship_to ? <AddressLines address={order.ship_to} /> : <Text>{t('shipping.addressOffline')}</Text>}
        </View>
      )}
      <TrackingLine carrier={order.carrier} tracking={order.tracking} />
      {onCorrect && (
        <CardActions>
          <Button variant="text" compact icon="edit" label={t('actions.correct')} onPress={onCorrect} />
        </CardActions>
      )}
    </Card>
  );
}
