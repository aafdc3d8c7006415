import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { useInbox, useMarkAllRead, useOpenInboxItem } from '../hooks/useInbox';
import { useNow } from '../hooks/useNow';
import { useUnreadCount } from '../hooks/useUnreadCount';
import type { StackProps } from '../navigation/routes';
import { InboxRow } from './notifications/InboxRow';

function MarkAllRead(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const unread = useUnreadCount();
  const { mutate } = useMarkAllRead();
  return unread > 0 ? <IconButton icon="done-all" color="onHeader" label={t('markAllRead')} onPress={mutate} /> : null;
}

export function NotificationsScreen({ navigation }: StackProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('inbox');
  const inbox = useInbox();
  const open = useOpenInboxItem();
  const now = useNow(60_000);
  useLayoutEffect(() => navigation.setOptions({ headerRight: () => <MarkAllRead /> }), [navigation]);

  const setAlert = { label: t('empty.action'), onPress: () => navigation.navigate('SizeAlerts') };
  return (
    <Screen scroll={false}>
      <PagedList
        bare
        query={inbox}
        renderItem={item => <InboxRow item={item} now={now} onPress={() => open(item)} />}
        empty={<EmptyState icon="notifications-none" title={t('empty.title')} hint={t('empty.hint')} action={setAlert} />}
      />
    </Screen>
  );
}
