import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useRemoveListing } from '../../hooks/useMyListings';

interface RemoveListingSheetProps {
  listing: { id: string; title: string };
  onRemoved?: () => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function RemoveListingSheet({ listing, onRemoved, onClose }: RemoveListingSheetProps): ReactElement {
  const { t } = useTranslation(['sell', 'common']);
  const removal = useRemoveListing();
  const onSuccess = (): void => {
    onClose();
    onRemoved?.();
  };

  return (
    <ConfirmSheet
      visible
      title={t('mine.removeTitle')}
      message={t('mine.removeMessage', { title: listing.title })}
      confirmLabel={t('common:remove')}
      variant="danger"
      busy={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate(listing.id, { onSuccess })}
      onClose={onClose}
    />
  );
}
