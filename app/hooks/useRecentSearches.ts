import { tidy } from '@outgrown/rules/text';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

const KEY = ['recentSearches'];
const MOST = 8;

export interface RecentSearches {
  recent: string[];
  remember: (text: string) => void;
  forget: () => void;
}

/** They are kept in the read cache, which outlasts a restart and is emptied at sign-out. */
export function useRecentSearches(): RecentSearches {
  const client = useQueryClient();
  const { data: recent = [] } = useQuery<string[]>({ queryKey: KEY, queryFn: skipToken });

  return {
    recent,
    remember: text => {
      const search = tidy(text);
      const others = recent.filter(other => other.toLowerCase() !== search.toLowerCase());
      if (search) client.setQueryData(KEY, [search, ...others].slice(0, MOST));
    },
    forget: () => void client.setQueryData(KEY, []),
  };
}
