import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useSalesToShip } from '../../hooks/useOrderList';

type Shortcut = 'SavedPairs' | 'Orders' | 'SizeAlerts' | 'Addresses' | 'MyListings' | 'PayoutDetails';

export function Shortcuts(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { navigate } = useNavigation();
  const toShip = useSalesToShip();
  const row = (screen: Shortcut, icon: IconName): ReactElement => (
    <MenuRow icon={icon} label={t(`common:screens.${screen}`)} onPress={() => navigate(screen)} />
  );

  return (
    <>
      {toShip > 0 && (
        <MenuGroup>
          <MenuRow
            icon="local-shipping"
            tone="warning"
            label={t('profile.toShip', { count: toShip })}
            onPress={() => navigate('Orders', { role: 'selling' })}
          />
        </MenuGroup>
      )}
      <MenuGroup title={t('profile.shopping')}>
        {row('SavedPairs', 'favorite')}
        {row('Orders', 'receipt-long')}
        {row('SizeAlerts', 'straighten')}
        {row('Addresses', 'place')}
      </MenuGroup>
      <MenuGroup title={t('profile.selling')}>
        {row('MyListings', 'storefront')}
        {row('PayoutDetails', 'account-balance')}
      </MenuGroup>
    </>
  );
}
