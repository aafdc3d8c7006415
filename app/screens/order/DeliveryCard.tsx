import type { Order } from '@outgrown/rules/api/orders';
import { canTake, isFinal } from '@outgrown/rules/orders';
import type { Side } from '@outgrown/rules/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressLines } from '../../components/AddressLines';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardActions } from '../../components/CardActions';
import { Text } from '../../components/Text';
import { TrackingLine } from '../../components/TrackingLine';
import { useCopy } from '../../hooks/useCopy';
import { addressParts } from '../../utils/orderWords';

export function DeliveryCard({ order, side, onCorrect }: { order: Order; side: Side; onCorrect: () => void }): ReactElement | null {
  const { t } = useTranslation('orders');
  const copy = useCopy();
  const { status, ship_to, carrier, tracking } = order;
  if (isFinal(status) && !tracking) return null;
  // An unfinished order always has an address, unless it was read from the device's cache.
  const addressed = ship_to !== null || !isFinal(status);

  const copying = (label: string, text: string) => ({ label, icon: 'content-copy', onPress: () => copy(text) }) as const;
  const action =
    (canTake('correct_tracking', status, side) && ({ label: t('actions.correct'), icon: 'edit', onPress: onCorrect } as const)) ||
    (canTake('ship', status, side) && ship_to && copying(t('copy.address'), [ship_to.name, ...addressParts(ship_to)].join('\n'))) ||
    // No link follows another carrier's parcel, so its number has to be taken to their site.
    (carrier === 'other' && tracking && copying(t('copy.tracking'), tracking));

  return (
    <Card title={t('shipping.title')}>
      <TrackingLine carrier={carrier} tracking={tracking} />
      {addressed && (
        <View>
          <Text variant="small" color="quiet">
            {t(tracking ? 'shipping.sentTo' : 'shipping.shipTo')}
          </Text>
          {ship_to ? <AddressLines address={ship_to} /> : <Text>{t('shipping.addressOffline')}</Text>}
        </View>
      )}
      {!!action && (
        <CardActions>
          <Button variant="text" compact {...action} />
        </CardActions>
      )}
    </Card>
  );
}
