import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { HeaderButton } from '../components/HeaderButton';
import { Loading } from '../components/Loading';
import { useListingDraft } from '../hooks/useListingDraft';
import type { TabProps } from '../navigation/routes';
import { ListingForm } from './sell/ListingForm';

export function SellScreen({ navigation }: TabProps<'Sell'>): ReactElement {
  const { t } = useTranslation(['sell', 'common']);
  const { values, started, keep, forget } = useListingDraft();
  const [round, setRound] = useState(0);
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    const clear = <HeaderButton label={t('draft.clear')} onPress={() => setAsking(true)} />;
    navigation.setOptions({ headerRight: () => started && clear });
  }, [navigation, started, t]);

  if (!values) return <Loading />;

  const startOver = (): void => {
    forget();
    setAsking(false);
    setRound(round + 1);
  };

  return (
    <>
      <ListingForm
        key={round}
        initial={values}
        onChange={keep}
        onSaved={({ id }) => {
          startOver();
          navigation.navigate('Listing', { id });
        }}
      />
      <ConfirmSheet
        visible={asking}
        title={t('draft.clearTitle')}
        message={t('draft.clearMessage')}
        confirmLabel={t('draft.clear')}
        cancelLabel={t('common:unsaved.keep')}
        variant="danger"
        onConfirm={startOver}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
