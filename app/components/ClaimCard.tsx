import type { Claim } from '@outgrown/rules/api/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { claimHeadline } from '../utils/orderWords';
import { Banner } from './Banner';
import { Card } from './Card';
import { PhotoStrip } from './PhotoStrip';
import { SplitRow } from './SplitRow';
import { StatePill } from './StatePill';
import { Text } from './Text';

export function ClaimCard({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <Card>
      <SplitRow end={<StatePill label={t(`claim.status.${claim.status}`)} tone={claim.status === 'open' ? 'error' : 'neutral'} />}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('claim.title')}
        </Text>
      </SplitRow>
      <Text bold>{claimHeadline(claim)}</Text>
      {claim.automatic && <Text color="quiet">{t('claim.automaticHint')}</Text>}
      {!!claim.text && <Text selectable>{claim.text}</Text>}
      <PhotoStrip restricted ids={claim.photo_ids} nameOf={number => t('claim.photo', { number })} />
      {!!claim.note && <Banner tone="neutral" icon="support-agent" title={t('claim.note')} message={claim.note} />}
    </Card>
  );
}
