import { addressProblems, tidyAddress, type PostalAddress } from '@outgrown/rules/address';
import type { Address } from '@outgrown/rules/api/accounts';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { resolverOf, showRefusal } from '../utils/forms';
import { useSaveAddress } from './useAddresses';

export type AddressValues = PostalAddress & { line2: string };

const BLANK = { name: '', line1: '', city: '', region: '', postal_code: '', country: 'US' };
const resolver = resolverOf<AddressValues>(addressProblems);

export interface AddressForm {
  form: UseFormReturn<AddressValues>;
  submit: () => void;
  busy: boolean;
  error: Error | null;
}

export function useAddressForm(address: Address | undefined, onSaved: (address: Address) => void): AddressForm {
  const form = useForm<AddressValues>({ defaultValues: { ...(address ?? BLANK), line2: address?.line2 ?? '' }, resolver });
  const save = useSaveAddress();
  const submit = form.handleSubmit(values =>
    save.mutate({ ...tidyAddress(values), id: address?.id }, { onSuccess: onSaved, onError: error => showRefusal(form, error) })
  );
  return { form, submit: () => void (save.isPending || submit()), busy: save.isPending, error: save.error };
}
