import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSignOut } from '../../hooks/useAccount';
import { useMe } from '../../hooks/useMe';
import { useOpenedClaim } from '../../hooks/useSupportClaims';
import support from '../../locales/en/support.json';
import { messageOf } from '../../utils/ApiError';
import { showToast } from '../../utils/toast';
import { AccountId } from './AccountId';
import { ClaimQueue } from './ClaimQueue';
import { ClaimReviewScreen } from './ClaimReviewScreen';

i18next.addResourceBundle('en', 'support', support);

export function SupportConsole(): ReactElement {
  const { t } = useTranslation('support');
  const me = useMe();
  const signOut = useSignOut();
  const [claimId, open] = useOpenedClaim();
  if (me.data?.is_support && claimId) return <ClaimReviewScreen key={claimId} id={claimId} onBack={() => open('')} />;

  const leave = (): void => signOut.mutate(undefined, { onError: error => showToast({ tone: 'error', message: messageOf(error) }) });
  const header = <Header title={t('title')} right={<IconButton icon="logout" color="onHeader" label={t('signOut')} onPress={leave} />} />;
  const checkAgain = { label: t('notAgent.action'), busy: me.isFetching, onPress: () => void me.refetch() };

  return (
    <Screen header={header} scroll={!me.data?.is_support} footer={me.data && <AccountId id={me.data.id} />}>
      <QueryView query={me}>
        {({ is_support }) =>
          is_support ? (
            <ClaimQueue onOpen={open} />
          ) : (
            <EmptyState icon="lock" title={t('notAgent.title')} hint={t('notAgent.hint')} action={checkAgain} />
          )
        }
      </QueryView>
    </Screen>
  );
}
