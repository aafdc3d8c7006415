import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatus, messageOf } from '../utils/ApiError';
import type { Loadable } from '../utils/loadable';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

/** Why there is nothing to show yet: loading, offline, or failed with a retry. */
export function NotLoaded({ query }: { query: Loadable<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused) return <EmptyState icon="cloud-off" title={t('offline.title')} hint={t('offline.hint')} />;
  if (!query.error || query.isFetching) return <Loading />;
  if (hasStatus(query.error, 403, 404, 410))
    return <EmptyState icon="search-off" title={t('errors.missingTitle')} hint={query.error.message} />;
  const retry = { label: t('retry'), onPress: () => void query.refetch() };
  return <EmptyState icon="error-outline" title={t('errors.loadTitle')} hint={messageOf(query.error)} action={retry} />;
}

export function QueryView<Data>({ query, children }: { query: Loadable<Data>; children: (data: Data) => ReactNode }): ReactNode {
  return query.data === undefined ? <NotLoaded query={query} /> : children(query.data);
}
