import type { Address } from '@outgrown/rules/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressLines } from '../../components/AddressLines';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardActions } from '../../components/CardActions';
import { StatePill } from '../../components/StatePill';
import { useSaveAddress } from '../../hooks/useAddresses';

export function AddressCard({ address, onEdit, onDelete }: { address: Address; onEdit: () => void; onDelete: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const save = useSaveAddress({ inlineError: false });
  const named = { line: address.line1 };

  return (
    <Card>
      {address.is_default && <StatePill tone="info" label={t('address.usual')} />}
      <AddressLines address={address} />
      <CardActions>
        {!address.is_default && (
          <Button
            variant="text"
            compact
            label={t('address.makeUsual')}
            aria-label={t('address.makeUsualNamed', named)}
            busy={save.isPending}
            onPress={() => save.mutate({ id: address.id, is_default: true })}
          />
        )}
        <Button variant="text" compact label={t('common:edit')} aria-label={t('address.editNamed', named)} onPress={onEdit} />
        <Button variant="dangerText" compact label={t('common:delete')} aria-label={t('address.deleteNamed', named)} onPress={onDelete} />
      </CardActions>
    </Card>
  );
}
