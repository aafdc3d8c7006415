import type { Listing } from '@outgrown/rules/api/listings';
import { LIMITS } from '@outgrown/rules/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { lostPhotos } from '../services/photos/lostPhotos';
import { ApiError } from '../utils/ApiError';
import { resolverOf, showRefusal } from '../utils/forms';
import { readListing, type ListingValues } from '../utils/listingForm';
import type { PhotoUploads } from '../utils/photoDraft';
import { useSaveListing } from './useMyListings';
import { usePhotoUploads } from './usePhotoUploads';
import { useUploadWait } from './useUploadWait';

export interface ListingFormOptions {
  initial: ListingValues;
  /** The listing to change; left out, a new one is published. */
  editing?: Listing;
  onChange: (values: ListingValues) => void;
  onSaved: (listing: Listing) => void;
}

interface ListingFormState {
  form: UseFormReturn<ListingValues>;
  uploads: PhotoUploads;
  /** How many photos were taken out because the draft outlived them. */
  expired: number;
  submit: () => void;
  busy: boolean;
  error: Error | null;
}

/** `onProblems` gets the names of the fields that stopped a submission. */
export function useListingForm(options: ListingFormOptions, onProblems: (names: string[]) => void): ListingFormState {
  const { initial, editing, onChange, onSaved } = options;
  const uploads = usePhotoUploads({ purpose: 'listing', max: LIMITS.listingPhotos, initialIds: initial.photo_ids });
  const save = useSaveListing(editing?.id);
  const [expired, setExpired] = useState(0);
  const form = useForm<ListingValues>({
    defaultValues: initial,
    mode: 'onTouched',
    shouldFocusError: false,
    resolver: resolverOf(values => {
      const { problems } = readListing(values);
      return { ...problems, photo_ids: uploads.uploading ? undefined : (uploads.problem ?? problems.photo_ids) };
    }),
  });

  useEffect(() => form.subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }), [form, onChange]);
  useEffect(() => {
    form.setValue('photo_ids', uploads.ids, { shouldValidate: form.getFieldState('photo_ids').invalid });
  }, [form, uploads.ids, uploads.problem]);
  // After the effect above, so that the form has the last photo when it is sent again.
  const { waiting, wait } = useUploadWait(uploads, submit);

  const dropExpired = async (): Promise<void> => {
    const lost = await lostPhotos(uploads.ids);
    uploads.photos.forEach(({ key, id }) => id && lost.includes(id) && uploads.remove(key));
    setExpired(lost.length);
  };
  const reopened = useEffectEvent(() => void (editing ?? dropExpired()));
  useEffect(() => reopened(), []);

  function send(values: ListingValues): void {
    const { listing } = readListing(values);
    if (uploads.uploading || !listing) return wait();
    save.mutate(listing, {
      onSuccess: onSaved,
      onError: error => {
        showRefusal(form, error);
        if (!(error instanceof ApiError)) return;
        onProblems(Object.keys(error.fields));
        if (error.fields.photo_ids) void dropExpired().then(save.reset);
      },
    });
  }

  function submit(): void {
    void form.handleSubmit(send, errors => onProblems(Object.keys(errors)))();
  }

  return { form, uploads, expired, submit, busy: waiting || save.isPending, error: save.error };
}
