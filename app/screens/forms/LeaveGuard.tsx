import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';

interface LeaveGuardProps {
  changed: boolean;
  saved: boolean;
  /** Called once the guard has lifted, so it may navigate. */
  onSaved: () => void;
}

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({ changed, saved, onSaved }: LeaveGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(changed && !saved, ({ data }) => setLeaving(data.action));
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);

  return (
    <ConfirmSheet
      visible={!!leaving}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      variant="danger"
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
