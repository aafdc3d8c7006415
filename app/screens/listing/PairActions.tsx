import type { Listing } from '@outgrown/rules/api/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useHearts } from '../../hooks/useSaves';
import { useSharePair } from '../../hooks/useSharePair';

/** Save and Share, for the header. */
export function PairActions({ listing, own }: { listing: Listing; own: boolean }): ReactElement {
  const { t } = useTranslation('pair');
  const { savedIds, setSaved } = useHearts();
  const share = useSharePair();
  const saved = savedIds.has(listing.id);

  return (
    <>
      {!own && (saved || listing.status !== 'sold') && (
        <IconButton
          role="checkbox"
          aria-checked={saved}
          icon={saved ? 'favorite' : 'favorite-border'}
          color="onHeader"
          label={t('detail.save')}
          onPress={() => setSaved(listing.id, !saved)}
        />
      )}
      <IconButton icon="share" color="onHeader" label={t('detail.share')} onPress={() => share(listing)} />
    </>
  );
}
