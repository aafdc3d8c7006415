import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';

export function AccountId({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('support');
  return (
    <View>
      <Text variant="caption" color="quiet" center>
        {t('accountId')}
      </Text>
      <Text variant="small" bold center selectable>
        {id}
      </Text>
    </View>
  );
}
