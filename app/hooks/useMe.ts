import type { Me } from '@outgrown/rules/api/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';

export const useMe = (): UseQueryResult<Me> =>
  useQuery({ queryKey: queryKeys.me, queryFn: ({ signal }) => api.get<Me>('/me', { signal }) });
