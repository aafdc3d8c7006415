import type { Address } from '@outgrown/rules/api/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { EmptyState } from '../components/EmptyState';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useAddresses, useDeleteAddress } from '../hooks/useAddresses';
import { AddressCard } from './addresses/AddressCard';
import { AddressSheet } from './addresses/AddressSheet';

export function AddressesScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const addresses = useAddresses();
  const deletion = useDeleteAddress();
  const [editing, setEditing] = useState<{ address?: Address }>();
  const [deleting, setDeleting] = useState<Address>();

  const add = { label: t('address.add'), icon: 'add', onPress: () => setEditing({}) } as const;
  const stopDeleting = (): void => {
    setDeleting(undefined);
    deletion.reset();
  };

  return (
    <Screen onRefresh={addresses.refetch} footer={!!addresses.data?.length && <Button {...add} />}>
      <QueryView query={addresses}>
        {all =>
          all.length === 0 ? (
            <EmptyState icon="place" title={t('address.emptyTitle')} hint={t('address.emptyHint')} action={add} />
          ) : (
            all.map(address => (
              <AddressCard
                key={address.id}
                address={address}
                onEdit={() => setEditing({ address })}
                onDelete={() => setDeleting(address)}
              />
            ))
          )
        }
      </QueryView>
      {editing && <AddressSheet address={editing.address} onClose={() => setEditing(undefined)} />}
      {deleting && (
        <ConfirmSheet
          visible
          title={t('address.deleteTitle')}
          message={t('address.deleteMessage', { line: deleting.line1 })}
          confirmLabel={t('common:delete')}
          variant="danger"
          busy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(deleting.id, { onSuccess: stopDeleting })}
          onClose={stopDeleting}
        />
      )}
    </Screen>
  );
}
