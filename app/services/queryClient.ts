import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../utils/ApiError';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      gcTime: 24 * 60 * 60 * 1000,
      retry: (failures, error) => failures < 2 && !(error instanceof ApiError && error.refused),
    },
    // The default holds an offline write and sends it later. Here it must fail at once.
    mutations: { networkMode: 'always' },
  },
});
