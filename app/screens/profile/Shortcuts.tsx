import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useSalesToShip } from '../../hooks/useOrderList';

type Destination = 'SavedPairs' | 'Orders' | 'SizeAlerts' | 'Addresses' | 'MyListings' | 'PayoutDetails';

function Shortcut({ to, icon }: { to: Destination; icon: IconName }): ReactElement {
  const { t } = useTranslation('common');
  const { navigate } = useNavigation();
  return <MenuRow icon={icon} label={t(`screens.${to}`)} onPress={() => navigate(to)} />;
}

export function Shortcuts(): ReactElement {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const toShip = useSalesToShip();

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
        <Shortcut to="SavedPairs" icon="favorite" />
        <Shortcut to="Orders" icon="receipt-long" />
        <Shortcut to="SizeAlerts" icon="straighten" />
        <Shortcut to="Addresses" icon="place" />
      </MenuGroup>
      <MenuGroup title={t('profile.selling')}>
        <Shortcut to="MyListings" icon="storefront" />
        <Shortcut to="PayoutDetails" icon="account-balance" />
      </MenuGroup>
    </>
  );
}
