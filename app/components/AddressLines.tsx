import type { PostalAddress } from '@outgrown/rules/address';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** An address as it goes on a parcel. */
export function AddressLines({ address }: { address: PostalAddress }): ReactElement {
  const { name, line1, line2, city, region, postal_code } = address;
  const lines = [line1, line2, `${city}, ${region} ${postal_code}`].filter(Boolean).join('\n');
  return (
    <View>
      <Text bold selectable>
        {name}
      </Text>
      <Text selectable>{lines}</Text>
    </View>
  );
}
