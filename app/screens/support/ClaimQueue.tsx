import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { OrderedPair } from '../../components/OrderedPair';
import { PagedList } from '../../components/PagedList';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useClaimQueue } from '../../hooks/useSupportClaims';
import { momentText } from '../../utils/moments';
import { claimHeadline } from '../../utils/orderWords';
import { space } from '../../utils/theme';

export function ClaimQueue({ onOpen }: { onOpen: (id: string) => void }): ReactElement {
  const { t } = useTranslation('support');
  const queue = useClaimQueue();
  const now = useNow(60_000);
  const heading = (
    <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
      {t('queue.title')}
    </Text>
  );

  return (
    <PagedList
      query={queue}
      ListHeaderComponent={heading}
      empty={<EmptyState icon="task-alt" title={t('queue.empty.title')} hint={t('queue.empty.hint')} />}
      renderItem={claim => (
        <Card onPress={() => onOpen(claim.id)}>
          <SplitRow end={<Icon name="chevron-right" />}>
            <Text bold>{claimHeadline(claim)}</Text>
            <Text variant="small" color="quiet">
              {t('queue.opened', { when: momentText(claim.created_at, now) })}
            </Text>
          </SplitRow>
          <OrderedPair order={claim.order} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: space.md } });
