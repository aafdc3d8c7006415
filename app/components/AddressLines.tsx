import type { PostalAddress } from '@outgrown/rules/address';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { addressParts } from '../utils/orderWords';
import { Text } from './Text';

/** An address as it goes on a parcel. */
export function AddressLines({ address }: { address: PostalAddress }): ReactElement {
  return (
    <View>
      <Text bold selectable>
        {address.name}
      </Text>
      <Text selectable>{addressParts(address).join('\n')}</Text>
    </View>
  );
}
