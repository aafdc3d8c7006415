import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '../../components/AddressFields';
import { useAddressForm } from '../../hooks/useAddressForm';
import { StepFrame, type StepProps } from './StepFrame';

export function AddressStep({ place }: StepProps): ReactElement {
  const { t } = useTranslation('account');
  const { form, submit, busy, error } = useAddressForm(undefined, place.next);
  const proceed = form.formState.isDirty ? submit : place.next;

  return (
    <StepFrame
      place={place}
      title={t('onboarding.address.title')}
      hint={t('onboarding.address.hint')}
      error={error}
      action={{ label: t('onboarding.finish'), busy, onPress: proceed }}
    >
      <AddressFields form={form} onSubmit={proceed} />
    </StepFrame>
  );
}
