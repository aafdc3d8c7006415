import type { DescribedPair } from '@outgrown/rules/api/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { conditionMeaning, conditionName, pairDetail } from '../utils/pairWords';
import { PhotoStrip } from './PhotoStrip';
import { Text } from './Text';

/** The order's own copy, which no later edit or removal changes. */
export function ListingAsBought({ listing }: { listing: DescribedPair }): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <>
      <View>
        <Text bold>{listing.title}</Text>
        <Text color="quiet">{pairDetail(listing)}</Text>
      </View>
      <PhotoStrip ids={listing.photo_ids} nameOf={number => t('listing.photo', { number })} />
      <View>
        <Text bold>{conditionName(listing.condition)}</Text>
        <Text color="quiet">{conditionMeaning(listing.condition)}</Text>
      </View>
      <Text color={listing.description ? 'text' : 'quiet'}>{listing.description || t('listing.noDescription')}</Text>
    </>
  );
}
