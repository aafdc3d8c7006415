import { holderNameProblem } from '@outgrown/rules/payouts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useSavePayoutAccount } from '../../hooks/usePayouts';
import { showToast } from '../../utils/toast';

export function PayoutAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const save = useSavePayoutAccount();
  const [name, setName] = useState('');
  const [tried, setTried] = useState(false);
  const problem = holderNameProblem(name);

  const saved = (): void => {
    showToast({ message: t('payouts.saved') });
    onClose();
  };
  const send = (): void => {
    setTried(true);
    if (!problem && !save.isPending) save.mutate({ holder_name: name }, { onSuccess: saved });
  };

  return (
    <FormSheet
      title={t('payouts.account')}
      submit={{ label: t('common:save'), busy: save.isPending, onPress: send }}
      error={save.error}
      changed={name !== ''}
      onClose={onClose}
    >
      <TextField
        label={t('payouts.holder')}
        hint={t('payouts.holderHint')}
        error={tried ? problem : null}
        value={name}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={send}
      />
    </FormSheet>
  );
}
