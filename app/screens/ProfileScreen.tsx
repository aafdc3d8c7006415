import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/Card';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { MenuGroup, MenuRow } from '../components/Menu';
import { NotLoaded } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useSignOut } from '../hooks/useAccount';
import { useMe } from '../hooks/useMe';
import type { TabProps } from '../navigation/routes';
import { DeleteAccountSheet } from './profile/DeleteAccountSheet';
import { EditProfileSheet } from './profile/EditProfileSheet';
import { ProfileCard } from './profile/ProfileCard';

const SHORTCUTS = [
  {
    group: 'shopping',
    rows: [
      { screen: 'SavedPairs', icon: 'favorite' },
      { screen: 'Orders', icon: 'receipt-long' },
      { screen: 'SizeAlerts', icon: 'straighten' },
      { screen: 'Addresses', icon: 'place' },
    ],
  },
  {
    group: 'selling',
    rows: [
      { screen: 'MyListings', icon: 'storefront' },
      { screen: 'PayoutDetails', icon: 'account-balance' },
    ],
  },
] as const;

export function ProfileScreen({ navigation }: TabProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const me = useMe();
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<'edit' | 'signOut' | 'delete'>();

  const open = { edit: () => setSheet('edit'), signOut: () => setSheet('signOut'), delete: () => setSheet('delete') };
  const close = (): void => {
    setSheet(undefined);
    signOut.reset();
  };

  return (
    <Screen onRefresh={me.refetch}>
      <Card>{me.data ? <ProfileCard me={me.data} onEdit={open.edit} /> : <NotLoaded query={me} />}</Card>
      {SHORTCUTS.map(({ group, rows }) => (
        <MenuGroup key={group} title={t(`profile.${group}`)}>
          {rows.map(({ screen, icon }) => (
            <MenuRow key={screen} icon={icon} label={t(`common:screens.${screen}`)} onPress={() => navigation.navigate(screen)} />
          ))}
        </MenuGroup>
      ))}
      <MenuGroup title={t('profile.account')}>
        <MenuRow icon="logout" tone="neutral" label={t('profile.signOut')} onPress={open.signOut} />
        <MenuRow icon="delete-outline" tone="error" label={t('profile.delete')} onPress={open.delete} />
      </MenuGroup>

      {sheet === 'edit' && me.data && <EditProfileSheet me={me.data} onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet creditCents={me.data?.credit_cents ?? 0} onClose={close} />}
      <ConfirmSheet
        visible={sheet === 'signOut'}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        busy={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={close}
      />
    </Screen>
  );
}
