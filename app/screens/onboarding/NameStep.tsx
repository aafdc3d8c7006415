import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameForm } from '../../hooks/useNameForm';
import { NameField } from '../profile/NameField';
import { StepFrame, type StepProps } from './StepFrame';

export function NameStep({ place }: StepProps): ReactElement {
  const { t } = useTranslation('account');
  const { form, submit, busy, error } = useNameForm('', place.next);
  const proceed = (): void => (form.getValues('display_name').trim() ? submit() : place.next());

  return (
    <StepFrame
      place={place}
      title={t('onboarding.name.title')}
      hint={t('onboarding.name.hint')}
      error={error}
      action={{ label: t('onboarding.next'), busy, onPress: proceed }}
    >
      <NameField form={form} onSubmit={proceed} />
    </StepFrame>
  );
}
