import type { FieldErrors, FieldValues, Path, Resolver, UseFormReturn } from 'react-hook-form';
import { ApiError } from './ApiError';

export type Problems<Values> = Partial<Record<keyof Values, string | null | undefined>>;

/** Lets react-hook-form validate with the rules that the server uses. */
export const resolverOf =
  <Values extends FieldValues>(problemsOf: (values: Values) => Problems<Values>): Resolver<Values> =>
  values => {
    const found = Object.entries(problemsOf(values)).flatMap(([name, message]) => (message ? [[name, { type: 'rule', message }]] : []));
    return found.length > 0 ? { values: {}, errors: Object.fromEntries(found) as FieldErrors<Values> } : { values, errors: {} };
  };

/** Puts the server's objections beside the fields that they name. */
export function showRefusal<Values extends FieldValues>(form: UseFormReturn<Values>, error: unknown): void {
  if (!(error instanceof ApiError)) return;
  for (const [name, message] of Object.entries(error.fields)) {
    if (name in form.getValues()) form.setError(name as Path<Values>, { message });
  }
}
