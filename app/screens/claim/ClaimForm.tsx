import type { Order } from '@outgrown/rules/api/orders';
import { claimTextProblem } from '@outgrown/rules/claims';
import { LIMITS } from '@outgrown/rules/limits';
import { CLAIM_REASONS, type ClaimReason } from '@outgrown/rules/states';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ErrorBanner } from '../../components/ErrorBanner';
import { OrderedPair } from '../../components/OrderedPair';
import { PhotoField } from '../../components/PhotoField';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useFileClaim } from '../../hooks/useOrder';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useUploadWait } from '../../hooks/useUploadWait';
import { space } from '../../utils/theme';
import { LeaveGuard } from '../forms/LeaveGuard';

const FIELDS = ['reason', 'text', 'photos'] as const;
type Field = (typeof FIELDS)[number];

export function ClaimForm({ order, onSent }: { order: Order; onSent: () => void }): ReactElement {
  const { t } = useTranslation('orders');
  const file = useFileClaim();
  const uploads = usePhotoUploads({ purpose: 'claim', max: LIMITS.claimPhotos });
  const [reason, setReason] = useState<ClaimReason>();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const problems = {
    reason: reason ? undefined : t('form.chooseReason'),
    text: claimTextProblem({ reason, text }),
    photos: uploads.problem,
  };
  const first = FIELDS.find(field => problems[field]);
  const shown: Partial<typeof problems> = tried ? problems : {};

  const scroll = useRef<ScrollView>(null);
  const tops = useRef<Partial<Record<Field, number>>>({});
  const place = (field: Field, { nativeEvent }: LayoutChangeEvent): void => void (tops.current[field] = nativeEvent.layout.y);

  const { waiting, wait } = useUploadWait(uploads, send);
  function send(): void {
    setTried(true);
    if (first) scroll.current?.scrollTo({ y: (tops.current[first] ?? 0) - space.md });
    else if (uploads.uploading) wait();
    else if (reason) file.mutate({ order_id: order.id, reason, text, photo_ids: uploads.ids });
  }
  const footer = (
    <>
      <ErrorBanner error={file.error} />
      <Button label={t('form.submit')} busy={waiting || file.isPending} onPress={send} />
    </>
  );

  return (
    <Screen scrollRef={scroll} footer={footer}>
      <Card>
        <OrderedPair order={order} />
      </Card>
      <Banner icon="verified-user" message={t('form.intro')} />
      <View onLayout={event => place('reason', event)}>
        <ChoiceGroup
          label={t('form.reason')}
          error={shown.reason}
          choices={CLAIM_REASONS.map(value => ({ value, title: t(`claim.reason.${value}`), hint: t(`claim.reasonHint.${value}`) }))}
          value={reason}
          onChange={setReason}
        />
      </View>
      <View onLayout={event => place('text', event)}>
        <TextField multiline label={t('form.text')} hint={t('form.textHint')} error={shown.text} value={text} onChangeText={setText} />
      </View>
      <View onLayout={event => place('photos', event)}>
        <PhotoField label={t('form.photos')} hint={t('form.photosHint', { max: uploads.max })} error={shown.photos} uploads={uploads} />
      </View>
      <LeaveGuard changed={text.trim() !== '' || uploads.photos.length > 0} saved={file.isSuccess} onSaved={onSent} />
    </Screen>
  );
}
