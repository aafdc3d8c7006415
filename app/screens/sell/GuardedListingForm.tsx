import type { Listing } from '@outgrown/rules/api/listings';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { listingValues, type ListingValues } from '../../utils/listingForm';
import { ListingForm } from './ListingForm';

interface GuardedListingFormProps {
  source: Listing;
  /** Changes `source` itself; otherwise a copy of it is published. */
  inPlace?: boolean;
  onSaved: (listing: Listing) => void;
}

/** The form filled from a listing. It keeps no draft, so leaving with changes asks first. */
export function GuardedListingForm({ source, inPlace, onSaved }: GuardedListingFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [initial] = useState(() => listingValues(source));
  const [changed, setChanged] = useState(false);
  const [saved, setSaved] = useState<Listing>();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const compare = useCallback((values: ListingValues) => setChanged(JSON.stringify(values) !== JSON.stringify(initial)), [initial]);

  usePreventRemove(changed && !saved, ({ data }) => setLeaving(data.action));
  // Leaves only after the render that lifts the guard.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave(saved);
  }, [saved]);

  return (
    <>
      <ListingForm initial={initial} editing={inPlace ? source : undefined} onChange={compare} onSaved={setSaved} />
      {leaving && (
        <ConfirmSheet
          visible
          title={t('unsaved.title')}
          message={t('unsaved.message')}
          confirmLabel={t('unsaved.discard')}
          cancelLabel={t('unsaved.keep')}
          variant="danger"
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}
