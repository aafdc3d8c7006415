import { dollars } from '@outgrown/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/Checkbox';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDeleteAccount } from '../../hooks/useAccount';

export function DeleteAccountSheet({ creditCents, onClose }: { creditCents: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const deletion = useDeleteAccount();
  const [forfeit, setForfeit] = useState(false);

  return (
    <ConfirmSheet
      visible
      title={t('profile.deleteTitle')}
      message={t('profile.deleteMessage')}
      confirmLabel={t('profile.deleteConfirm')}
      cancelLabel={t('profile.keep')}
      variant="danger"
      busy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(forfeit)}
      onClose={onClose}
    >
      {creditCents > 0 && (
        <Checkbox label={t('profile.forfeit', { amount: dollars(creditCents) })} checked={forfeit} onChange={setForfeit} />
      )}
    </ConfirmSheet>
  );
}
