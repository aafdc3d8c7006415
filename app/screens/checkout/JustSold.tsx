import type { Quote } from '@outgrown/rules/api/checkout';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

interface JustSoldProps {
  listingId: string;
  /** The server's words: sold, or no longer available. */
  message: string;
  /** The last quote, if one came before the pair went. */
  quote: Quote | undefined;
}

export function JustSold({ message }: JustSoldProps): ReactElement {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const browse = (): void => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });

  return (
    <Screen footer={<Button label={t('gone.browse')} onPress={browse} />}>
      <EmptyState icon="sell" title={message} hint={t('gone.hint')} />
    </Screen>
  );
}
