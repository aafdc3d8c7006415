import type { PriceGuide } from '@outgrown/rules/api/browse';
import type { PairCard } from '@outgrown/rules/api/listings';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

type Traits = { [Field in 'brand' | 'size_system' | 'condition']?: PairCard[Field] | null };

/** What comparable pairs sold for. Null until every trait is known, and when there are too few sales to say. */
export function usePriceGuide({ brand, size_system, condition }: Traits): PriceGuide['guide'] {
  const params = { brand, size_system, condition };
  const { data } = useQuery({
    queryKey: ['priceGuide', params],
    queryFn: ({ signal }) => api.get<PriceGuide>('/price-guide', { params, signal }),
    enabled: Object.values(params).every(Boolean),
    meta: { persist: false },
  });
  return data?.guide ?? null;
}
