import { displayNameProblem } from '@outgrown/rules/text';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { resolverOf, showRefusal } from '../utils/forms';
import { useSaveProfile } from './useAccount';

type Values = { display_name: string };

export interface NameForm {
  form: UseFormReturn<Values>;
  submit: (alongside?: { avatar_id?: string | null }) => void;
  busy: boolean;
  error: Error | null;
}

const resolver = resolverOf<Values>(({ display_name }) => ({ display_name: displayNameProblem(display_name) }));

export function useNameForm(name: string, onSaved: () => void): NameForm {
  const form = useForm<Values>({ values: { display_name: name }, resetOptions: { keepDirtyValues: true }, resolver });
  const save = useSaveProfile();
  const submit: NameForm['submit'] = alongside =>
    void form.handleSubmit(values =>
      save.mutate({ ...values, ...alongside }, { onSuccess: onSaved, onError: error => showRefusal(form, error) })
    )();
  return { form, submit, busy: save.isPending, error: save.error };
}
