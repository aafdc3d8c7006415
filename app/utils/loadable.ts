/** What a screen needs of something being read. A `useQuery` result is one. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Waiting for a connection. */
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export interface Paged<Item> extends Loadable<Item[]> {
  loadMore: () => void;
  loadingMore: boolean;
  moreFailed: boolean;
}
