import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '../../components/AddressFields';
import type { AddressForm } from '../../hooks/useAddressForm';
import { StepFrame, type StepProps } from './StepFrame';

export function AddressStep({ place, form, submit, busy, error }: StepProps & AddressForm): ReactElement {
  const { t } = useTranslation('account');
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
