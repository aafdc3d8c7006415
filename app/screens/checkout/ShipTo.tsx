import type { Address } from '@outgrown/rules/api/accounts';
import { ORDER_DAYS } from '@outgrown/rules/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddressLines } from '../../components/AddressLines';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceCard } from '../../components/ChoiceCard';
import { IconNote } from '../../components/IconNote';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { addressParts } from '../../utils/orderWords';
import { space } from '../../utils/theme';

interface ShipToProps {
  addresses: Address[];
  chosen: Address | undefined;
  onChoose: (id: string) => void;
  onAdd: () => void;
}

export function ShipTo({ addresses, chosen, onChoose, onAdd }: ShipToProps): ReactElement {
  const { t } = useTranslation('checkout');
  const [choosing, setChoosing] = useState(false);
  const thenClose = (act: () => void) => (): void => {
    setChoosing(false);
    act();
  };

  const settled = !!chosen && !choosing;
  const change = settled && (
    <Button
      label={t('address.change')}
      aria-label={t('address.changeFull')}
      variant="text"
      compact
      onPress={() => setChoosing(true)}
      style={styles.change}
    />
  );

  return (
    <Card>
      <SplitRow end={change}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('address.title')}
        </Text>
      </SplitRow>
      {!chosen && <Text color="quiet">{t('address.none')}</Text>}
      {settled && <AddressLines address={chosen} />}
      {choosing && (
        <>
          <View role="radiogroup" aria-label={t('address.title')} style={styles.choices}>
            {addresses.map(address => (
              <ChoiceCard
                key={address.id}
                title={address.name}
                hint={addressParts(address).join(', ')}
                selected={address === chosen}
                onPress={thenClose(() => onChoose(address.id))}
              />
            ))}
          </View>
          <Button label={t('address.addAnother')} icon="add" variant="secondary" onPress={thenClose(onAdd)} />
        </>
      )}
      <IconNote icon="local-shipping">{t('address.when', { days: ORDER_DAYS.toShip })}</IconNote>
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { margin: -space.sm - 2 },
  choices: { gap: space.sm },
});
