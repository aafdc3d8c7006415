import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/Card';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { MenuGroup, MenuRow } from '../components/Menu';
import { NotLoaded } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useSignOut } from '../hooks/useAccount';
import { useMe } from '../hooks/useMe';
import { DeleteAccountSheet } from './profile/DeleteAccountSheet';
import { EditProfileSheet } from './profile/EditProfileSheet';
import { ProfileCard } from './profile/ProfileCard';
import { Shortcuts } from './profile/Shortcuts';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('account');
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
      <Shortcuts />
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
