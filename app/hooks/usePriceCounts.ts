import type { PriceCounts } from '@outgrown/rules/api/browse';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import { cleared, requestOf, type Choices } from '../utils/choices';

/** How many pairs each usual price limit would leave. Choosing one does not change them, and so asks nothing more. */
export function usePriceCounts(choices: Choices): PriceCounts['up_to'] | undefined {
  const { sort: _sort, ...params } = requestOf({ ...choices, ...cleared('price') });
  const { data } = useQuery({
    queryKey: [...queryKeys.browse, 'prices', params],
    queryFn: ({ signal }) => api.get<PriceCounts>('/price-counts', { params, signal }),
  });
  return data?.up_to;
}
