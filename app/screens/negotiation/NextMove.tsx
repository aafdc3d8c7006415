import type { Offer } from '@outgrown/rules/api/offers';
import { sizeKey } from '@outgrown/rules/sizes';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useBrowseWith } from '../../hooks/useChoices';
import { useListing } from '../../hooks/useListing';
import { sizePhrase } from '../../utils/pairWords';
import { BuyBar } from '../listing/BuyBar';

function BuyAfterAll({ listingId }: { listingId: string }): ReactElement | null {
  const { data: listing } = useListing(listingId);
  return listing ? <BuyBar listing={listing} /> : null;
}

/** What can be done once an offer has ended without a sale. */
export function NextMove({ offer: { your_side, pair } }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const browseWith = useBrowseWith();
  const gone = pair.status === 'sold' || pair.status === 'removed';

  if (your_side === 'buyer' && !gone) return <BuyAfterAll listingId={pair.id} />;
  if (your_side === 'buyer')
    return <Button label={t('next.browse', { size: sizePhrase(pair) })} onPress={() => browseWith({ size: [sizeKey(pair)] })} />;
  if (pair.status === 'removed')
    return <Button label={t('next.myListings')} variant="secondary" onPress={() => navigation.navigate('MyListings')} />;
  return <Button label={t('next.listing')} variant="secondary" onPress={() => navigation.navigate('Listing', { id: pair.id })} />;
}
