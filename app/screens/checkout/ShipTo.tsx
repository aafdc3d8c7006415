import type { Address } from '@outgrown/rules/api/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddressLines } from '../../components/AddressLines';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Text } from '../../components/Text';
import { space } from '../../utils/theme';

interface ShipToProps {
  addresses: Address[];
  chosen: Address | undefined;
  onChoose: (id: string) => void;
  onAdd: () => void;
}

export const oneLine = ({ line1, line2, city, region, postal_code }: Address): string =>
  [line1, line2, city, `${region} ${postal_code}`].filter(Boolean).join(', ');

export function ShipTo({ addresses, chosen, onChoose, onAdd }: ShipToProps): ReactElement {
  const { t } = useTranslation('checkout');
  const [choosing, setChoosing] = useState(false);
  const thenClose = (act: () => void) => (): void => {
    setChoosing(false);
    act();
  };

  return (
    <Card title={t('address.title')}>
      {!chosen && <Text color="quiet">{t('address.none')}</Text>}
      {chosen && !choosing && (
        <View style={styles.chosen}>
          <View style={styles.lines}>
            <AddressLines address={chosen} />
          </View>
          <Button
            label={t('address.change')}
            aria-label={t('address.changeFull')}
            variant="text"
            compact
            onPress={() => setChoosing(true)}
          />
        </View>
      )}
      {choosing && (
        <>
          <View role="radiogroup" aria-label={t('address.title')} style={styles.choices}>
            {addresses.map(address => (
              <ChoiceCard
                key={address.id}
                title={address.name}
                hint={oneLine(address)}
                selected={address === chosen}
                onPress={thenClose(() => onChoose(address.id))}
              />
            ))}
          </View>
          <Button label={t('address.addAnother')} icon="add" variant="secondary" onPress={thenClose(onAdd)} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chosen: { flexDirection: 'row', alignItems: 'center', marginTop: -space.xs, marginRight: -space.sm },
  lines: { flex: 1 },
  choices: { gap: space.sm },
});
