import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { PhotoField } from '../../components/PhotoField';
import { Screen } from '../../components/Screen';
import { useListingForm, type ListingFormOptions } from '../../hooks/useListingForm';
import { space } from '../../utils/theme';
import { ConditionFields } from './ConditionFields';
import { OfferFields } from './OfferFields';
import { PairFields } from './PairFields';
import { PriceFields } from './PriceFields';

/** The fields on each card, from the top. */
const CARDS = [
  ['photo_ids'],
  ['size_value', 'brand', 'title'],
  ['condition', 'description'],
  ['price_cents', 'shipping_cents'],
  ['auto_accept_cents', 'auto_decline_below_cents'],
];

export function ListingForm(options: ListingFormOptions): ReactElement {
  const { t } = useTranslation('sell');
  const scroller = useRef<ScrollView>(null);
  const heights = useRef<number[]>([]);

  // Heights, not positions: a browser reports a card's layout when it is resized, but not when it is pushed down.
  const measure = (card: number) => (event: LayoutChangeEvent) => void (heights.current[card] = event.nativeEvent.layout.height);
  const showFirst = (problems: string[]): void => {
    const card = CARDS.findIndex(fields => fields.some(name => problems.includes(name)));
    if (card >= 0) scroller.current?.scrollTo({ y: heights.current.slice(0, card).reduce((y, height) => y + height + space.md, 0) });
  };
  const { form, uploads, expired, submit, busy, error } = useListingForm(options, showFirst);
  const count = uploads.photos.length;

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={options.editing ? t('saveChanges') : t('publish')} busy={busy} onPress={submit} />
    </>
  );

  return (
    <Screen scrollRef={scroller} footer={footer}>
      <Card onLayout={measure(0)}>
        <PhotoField
          label={t('photos.label')}
          hint={t(count > 0 ? 'photos.coverHint' : 'photos.hint', { count, max: uploads.max })}
          error={form.formState.errors.photo_ids?.message}
          uploads={uploads}
          withCover
        />
        {expired > 0 && <Banner tone="warning" message={t('photos.expired', { count: expired })} />}
      </Card>
      <Card title={t('sections.pair')} onLayout={measure(1)}>
        {!!options.editing?.standing.pending_offers && <Banner message={t('endsOffers')} />}
        <PairFields form={form} />
      </Card>
      <Card title={t('sections.condition')} onLayout={measure(2)}>
        <ConditionFields form={form} />
      </Card>
      <Card title={t('sections.price')} onLayout={measure(3)}>
        <PriceFields form={form} />
      </Card>
      <Card>
        <OfferFields form={form} />
      </Card>
    </Screen>
  );
}
