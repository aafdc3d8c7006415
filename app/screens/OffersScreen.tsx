import { isOpenOffer } from '@outgrown/rules/offers';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { SegmentedTabs } from '../components/SegmentedTabs';
import { Text } from '../components/Text';
import { useInSight } from '../hooks/useInSight';
import { useOfferGroups } from '../hooks/useOffers';
import { useOffersWaiting } from '../hooks/useOffersBadge';
import type { TabProps } from '../navigation/routes';
import { firstEnded } from '../utils/offerGroups';
import { space } from '../utils/theme';
import { OfferCard } from './offers/OfferCard';
import { useOfferButtons } from './offers/useOfferButtons';

const BOXES = ['sent', 'received'] as const;

export function OffersScreen({ navigation, route }: TabProps<'Offers'>): ReactElement {
  const { t } = useTranslation('offers');
  const { data: waiting } = useOffersWaiting();
  const chosen = BOXES.find(box => box === route.params?.box);
  const box = chosen ?? (waiting?.received ? 'received' : 'sent');
  const groups = useOfferGroups(box);
  const { buttonsFor, sheet } = useOfferButtons();
  useInSight(groups.data?.flatMap(({ offers }) => offers.filter(isOpenOffer).map(({ id }) => id)) ?? []);

  // Once it has opened on what needs an answer, answering must not switch the tab.
  useEffect(() => {
    if (!chosen && box === 'received') navigation.setParams({ box });
  }, [box, chosen, navigation]);

  // The badge leads to what it counts.
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (waiting?.total && !waiting[box] && !navigation.isFocused()) navigation.setParams({ box: box === 'sent' ? 'received' : 'sent' });
      }),
    [box, navigation, waiting]
  );

  const ended = firstEnded(groups.data ?? []);
  const start = { label: t(`empty.${box}.action`), onPress: () => navigation.navigate(box === 'sent' ? 'Home' : 'Sell') };
  return (
    <Screen scroll={false}>
      <SegmentedTabs
        options={BOXES.map(value => ({ value, label: t(`box.${value}`), count: waiting?.[value] }))}
        value={box}
        onChange={value => navigation.setParams({ box: value })}
      />
      <PagedList
        key={box}
        query={groups}
        renderItem={group => (
          <>
            {group === ended && (
              <Text variant="small" color="quiet" role="heading" aria-level={2} bold style={styles.earlier}>
                {t('earlier')}
              </Text>
            )}
            <OfferCard offers={group.offers} buttonsFor={buttonsFor} onOpen={({ id }) => navigation.navigate('Negotiation', { id })} />
          </>
        )}
        empty={<EmptyState icon="local-offer" title={t(`empty.${box}.title`)} hint={t(`empty.${box}.hint`)} action={start} />}
      />
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ earlier: { margin: space.xs, marginBottom: space.sm } });
