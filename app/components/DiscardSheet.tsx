import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  visible: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

/** The question before typed changes are dropped. */
export function DiscardSheet({ visible, onDiscard, onKeep }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible={visible}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      variant="danger"
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
