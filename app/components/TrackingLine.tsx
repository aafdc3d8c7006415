import { trackingUrl, type Carrier } from '@outgrown/rules/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { carrierName } from '../utils/orderWords';
import { Button } from './Button';
import { Text } from './Text';

export function TrackingLine({ carrier, tracking }: { carrier: Carrier | null; tracking: string | null }): ReactElement | null {
  const { t } = useTranslation('orders');
  if (!carrier || !tracking) return null;
  const url = trackingUrl(carrier, tracking);

  return (
    <>
      <View>
        <Text variant="small" color="quiet">
          {carrierName(carrier)}
        </Text>
        <Text bold selectable>
          {tracking}
        </Text>
      </View>
      {!!url && (
        <Button
          role="link"
          variant="secondary"
          compact
          icon="open-in-new"
          label={t('shipping.track', { carrier: carrierName(carrier) })}
          onPress={() => void Linking.openURL(url)}
        />
      )}
    </>
  );
}
