import type { SizeAlert } from '@outgrown/rules/api/alerts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useSizeAlerts } from '../hooks/useSizeAlerts';
import type { StackProps } from '../navigation/routes';
import { PermissionBanner } from './alerts/PermissionBanner';
import { SavedSizeCard } from './alerts/SavedSizeCard';
import { SavedSizeSheet } from './sizes/SavedSizeSheet';

export function SizeAlertsScreen(_props: StackProps<'SizeAlerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const query = useSizeAlerts();
  const [editing, setEditing] = useState<Partial<SizeAlert>>();
  const add = { label: t('add'), icon: 'add', onPress: () => setEditing({}) } as const;

  return (
    <Screen onRefresh={query.refetch} footer={!!query.data?.length && <Button {...add} />}>
      <PermissionBanner />
      <QueryView query={query}>
        {alerts =>
          alerts.length === 0 ? (
            <EmptyState icon="straighten" title={t('emptyTitle')} hint={t('emptyHint')} action={add} />
          ) : (
            <>
              <Text variant="small" color="quiet">
                {t('intro')}
              </Text>
              {alerts.map(alert => (
                <SavedSizeCard key={alert.id} alert={alert} onEdit={() => setEditing(alert)} />
              ))}
            </>
          )
        }
      </QueryView>
      {editing && <SavedSizeSheet start={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
