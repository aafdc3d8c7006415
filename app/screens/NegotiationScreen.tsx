import type { Negotiation } from '@outgrown/rules/api/offers';
import { isOpenOffer } from '@outgrown/rules/offers';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { ButtonRow } from '../components/ButtonRow';
import { Card } from '../components/Card';
import { NotLoaded } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useInSight } from '../hooks/useInSight';
import { useFollowedNegotiation } from '../hooks/useOffers';
import type { StackProps } from '../navigation/routes';
import { newestStep } from '../utils/offerWords';
import { NextMove } from './negotiation/NextMove';
import { PairBar } from './negotiation/PairBar';
import { Rivals } from './negotiation/Rivals';
import { Thread } from './negotiation/Thread';
import { OfferStanding } from './offers/OfferStanding';
import { useOfferButtons } from './offers/useOfferButtons';

interface ConversationProps extends Pick<StackProps<'Negotiation'>, 'navigation'> {
  negotiation: Negotiation;
  onRefresh: () => Promise<unknown>;
}

function Conversation({ negotiation, navigation, onRefresh }: ConversationProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const { buttonsFor, sheet } = useOfferButtons();
  const offer = newestStep(negotiation);
  const { other_person } = offer;
  const buttons = buttonsFor(offer);

  useInSight(negotiation.history.map(({ id }) => id));
  useEffect(() => navigation.setOptions({ title: other_person.display_name }), [navigation, other_person.display_name]);

  const footer = buttons.length > 0 ? <ButtonRow buttons={buttons} /> : !isOpenOffer(offer) && <NextMove offer={offer} />;
  return (
    <Screen header={<PairBar offer={offer} />} scrollRef={scroll} footer={footer} onRefresh={onRefresh}>
      <Rivals negotiation={negotiation} onOpen={id => navigation.replace('Negotiation', { id })} />
      <Thread negotiation={negotiation} />
      {/* Laid out anew by each step, which keeps the newest in view. */}
      <Card key={`${offer.id} ${offer.status}`} onLayout={() => scroll.current?.scrollToEnd({ animated: false })}>
        <OfferStanding offer={offer} />
      </Card>
      {sheet}
    </Screen>
  );
}

export function NegotiationScreen({ navigation, route }: StackProps<'Negotiation'>): ReactElement {
  const query = useFollowedNegotiation(route.params.id);
  if (query.data) return <Conversation negotiation={query.data} navigation={navigation} onRefresh={query.refetch} />;
  return (
    <Screen>
      <NotLoaded query={query} />
    </Screen>
  );
}
