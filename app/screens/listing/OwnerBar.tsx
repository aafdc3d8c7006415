import type { Listing } from '@outgrown/rules/api/listings';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useNow } from '../../hooks/useNow';
import { useOpenTab } from '../../hooks/useOpenTab';
import { space } from '../../utils/theme';
import { showToast } from '../../utils/toast';
import { RemoveListingSheet } from '../sell/RemoveListingSheet';
import { OffersOnPair } from './OffersOnPair';
import { StandingRow } from './StandingRow';

const JUST_LISTED_MS = 2 * 60_000;

/** The footer of one's own pair. */
export function OwnerBar({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation(['pair', 'common']);
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [removing, setRemoving] = useState(false);
  const { order_id, pending_offers } = listing.standing;
  const justListed =
    useNow(60_000) - Date.parse(listing.created_at) < JUST_LISTED_MS && listing.status === 'active' && pending_offers === 0;
  const leave = (): void => {
    navigation.goBack();
    showToast({ message: t('detail.removed') });
  };

  if (listing.status === 'sold') {
    const actions = order_id ? [{ label: t('detail.seeOrder'), onPress: () => navigation.navigate('Order', { id: order_id }) }] : [];
    return <Banner tone="success" message={t('detail.ownLocked.sold')} actions={actions} />;
  }

  return (
    <>
      <OffersOnPair listing={listing} />
      {justListed && (
        <StandingRow
          icon="check-circle"
          tone="success"
          title={t('detail.justListed')}
          detail={t('detail.sellAnother')}
          onPress={() => openTab({ screen: 'Sell' })}
        />
      )}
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
      {removing && <RemoveListingSheet listing={listing} onRemoved={leave} onClose={() => setRemoving(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm }, fill: { flex: 1 } });
