import type { Listing } from '@outgrown/rules/api/listings';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { space } from '../../utils/theme';
import { RemoveListingSheet } from '../sell/RemoveListingSheet';
import { OffersOnPair } from './OffersOnPair';

/** The footer of one's own pair. */
export function OwnerBar({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation(['pair', 'common']);
  const navigation = useNavigation();
  const [removing, setRemoving] = useState(false);

  if (listing.status === 'sold') {
    const sales = { label: t('detail.seeOrders'), onPress: () => navigation.navigate('Orders', { role: 'selling' }) };
    return <Banner tone="success" message={t('detail.ownLocked.sold')} actions={[sales]} />;
  }

  return (
    <>
      <OffersOnPair listing={listing} />
      {listing.status === 'reserved' ? (
        <Banner message={t('detail.ownLocked.reserved')} />
      ) : (
        <View style={styles.row}>
          <Button label={t('common:remove')} variant="dangerText" icon="delete-outline" onPress={() => setRemoving(true)} />
          <Button
            label={t('common:edit')}
            icon="edit"
            onPress={() => navigation.navigate('EditListing', { id: listing.id })}
            style={styles.fill}
          />
        </View>
      )}
      {removing && <RemoveListingSheet listing={listing} onRemoved={navigation.goBack} onClose={() => setRemoving(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm }, fill: { flex: 1 } });
