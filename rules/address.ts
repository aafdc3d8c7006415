import { lengthProblem, tidy, type Problem } from './text';

export interface PostalAddress {
  name: string;
  line1: string;
  line2: string | null;
  city: string;
  region: string;
  postal_code: string;
  country: string;
}

/** An address as it is stored. A postal code stays text, so that it keeps its leading zeros. */
export function tidyAddress(address: PostalAddress): PostalAddress {
  const country = tidy(address.country).toUpperCase();
  const region = tidy(address.region);
  const code = tidy(address.postal_code.normalize('NFKC')).toUpperCase();
  return {
    name: tidy(address.name),
    line1: tidy(address.line1),
    line2: tidy(address.line2 ?? '') || null,
    city: tidy(address.city),
    region: region.length === 2 ? region.toUpperCase() : region,
    postal_code: country === 'US' ? code.replace(/^(\d{5}) ?[-‐–]? ?(\d{4})$/, '$1-$2') : code,
    country,
  };
}

function postalCodeProblem({ postal_code, country }: PostalAddress): Problem {
  if (country !== 'US') return lengthProblem('postal code', postal_code, 1, 12);
  return /^\d{5}(-\d{4})?$/.test(postal_code) ? undefined : 'A ZIP code has 5 digits, like 02134, or 9, like 02134-1001';
}

export function addressProblems(typed: PostalAddress): Record<keyof PostalAddress, Problem> {
  const address = tidyAddress(typed);
  return {
    name: lengthProblem('name', address.name, 1, 80),
    line1: lengthProblem('street address', address.line1, 1, 100),
    line2: lengthProblem('second line', address.line2 ?? '', 0, 100),
    city: lengthProblem('city', address.city, 1, 60),
    region: lengthProblem('state', address.region, 1, 60),
    postal_code: postalCodeProblem(address),
    country: /^[A-Z]{2}$/.test(address.country) ? undefined : 'Use the two-letter country code, like US',
  };
}
