import type { Address } from '@outgrown/rules/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '../../components/AddressFields';
import { FormSheet } from '../../components/FormSheet';
import { useAddressForm } from '../../hooks/useAddressForm';

interface AddressSheetProps {
  /** The one to change; left out, a new one is added. */
  address?: Address;
  onSaved?: (address: Address) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function AddressSheet({ address, onSaved, onClose }: AddressSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const { form, submit, busy, error } = useAddressForm(address, saved => {
    onSaved?.(saved);
    onClose();
  });

  return (
    <FormSheet
      title={t(address ? 'address.edit' : 'address.add')}
      onClose={onClose}
      changed={form.formState.isDirty}
      error={error}
      submit={{ label: t('address.save'), busy, onPress: submit }}
    >
      <AddressFields form={form} onSubmit={submit} />
    </FormSheet>
  );
}
