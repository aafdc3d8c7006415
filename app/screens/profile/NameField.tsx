import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../components/FormText';
import type { NameForm } from '../../hooks/useNameForm';

export function NameField({ form, onSubmit }: { form: NameForm['form']; onSubmit: () => void }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormText
      control={form.control}
      name="display_name"
      label={t('profile.name')}
      hint={t('profile.nameHint')}
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}
