import type { Listing } from '@outgrown/rules/api/listings';
import { useCallback, useState, type ReactElement } from 'react';
import { listingValues, type ListingValues } from '../../utils/listingForm';
import { LeaveGuard } from '../forms/LeaveGuard';
import { ListingForm } from './ListingForm';

interface GuardedListingFormProps {
  source: Listing;
  /** Changes `source` itself; otherwise a copy of it is published. */
  inPlace?: boolean;
  onSaved: (listing: Listing) => void;
}

/** The form filled from a listing. It keeps no draft, so leaving with changes asks first. */
export function GuardedListingForm({ source, inPlace, onSaved }: GuardedListingFormProps): ReactElement {
  const [initial] = useState(() => listingValues(source));
  const [changed, setChanged] = useState(false);
  const [saved, setSaved] = useState<Listing>();
  const compare = useCallback((values: ListingValues) => setChanged(JSON.stringify(values) !== JSON.stringify(initial)), [initial]);

  return (
    <>
      <ListingForm initial={initial} editing={inPlace ? source : undefined} onChange={compare} onSaved={setSaved} />
      <LeaveGuard changed={changed} saved={!!saved} onSaved={() => saved && onSaved(saved)} />
    </>
  );
}
