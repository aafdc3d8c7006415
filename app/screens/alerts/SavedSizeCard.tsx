import type { SizeAlert } from '@outgrown/rules/api/alerts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardActions } from '../../components/CardActions';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useBrowseWith } from '../../hooks/useChoices';
import { useDeleteSizeAlert, useSaveSizeAlert } from '../../hooks/useSizeAlerts';
import { choicesFor } from '../../utils/children';
import { sizeLabel, widthName } from '../../utils/pairWords';

export function SavedSizeCard({ alert, onEdit }: { alert: SizeAlert; onEdit: () => void }): ReactElement {
  const { t } = useTranslation(['alerts', 'common', 'browse']);
  const browseWith = useBrowseWith();
  const save = useSaveSizeAlert();
  const removal = useDeleteSizeAlert();
  const [deleting, setDeleting] = useState(false);
  const { id, label, width, brand } = alert;
  const name = label ? t('browse:children.chip', { name: label, size: sizeLabel(alert) }) : sizeLabel(alert);
  const enabled = (save.isPending ? save.variables.enabled : undefined) ?? alert.enabled;
  const terms = [
    label && sizeLabel(alert),
    width === 'regular' ? t('regularWidth') : widthName(width),
    brand && t('onlyBrand', { brand }),
    !enabled && t('off'),
  ];

  return (
    <Card>
      <SwitchRow
        label={label ?? name}
        aria-label={t('switch', { name })}
        hint={terms.filter(Boolean).join(' · ')}
        value={enabled}
        onChange={on => save.mutate({ id, enabled: on })}
      />
      <CardActions>
        <Button
          label={t('seePairs')}
          aria-label={t('seePairsFor', { name })}
          variant="text"
          compact
          onPress={() => browseWith(choicesFor(alert))}
        />
        <Button label={t('common:edit')} aria-label={t('editNamed', { name })} variant="text" compact onPress={onEdit} />
        <Button
          label={t('common:delete')}
          aria-label={t('deleteNamed', { name })}
          variant="dangerText"
          compact
          onPress={() => setDeleting(true)}
        />
      </CardActions>
      <ConfirmSheet
        visible={deleting}
        title={t('deleteTitle')}
        message={t('deleteMessage', { name })}
        confirmLabel={t('common:delete')}
        variant="danger"
        busy={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate(id)}
        onClose={() => {
          setDeleting(false);
          removal.reset();
        }}
      />
    </Card>
  );
}
