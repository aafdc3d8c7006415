import type { Offer } from '@outgrown/rules/api/offers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** What can be done once an offer has ended without a sale. */
export function NextMove({ offer: { your_side, pair } }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const gone = pair.status === 'sold' || pair.status === 'removed';

  if (your_side === 'buyer')
    return <Button label={t('next.browse')} onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })} />;
  if (pair.status === 'removed')
    return <Button label={t('next.myListings')} variant="secondary" onPress={() => navigation.navigate('MyListings')} />;
  return <Button label={t('next.listing')} variant="secondary" onPress={() => navigation.navigate('Listing', { id: pair.id })} />;
}
