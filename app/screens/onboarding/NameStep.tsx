import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NameForm } from '../../hooks/useNameForm';
import { NameField } from '../profile/NameField';
import { StepFrame, type StepProps } from './StepFrame';

export function NameStep({ place, form, submit, busy, error }: StepProps & NameForm): ReactElement {
  const { t } = useTranslation('account');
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
