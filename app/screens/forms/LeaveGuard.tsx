import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { DiscardSheet } from '../../components/DiscardSheet';
import { UnloadGuard } from '../../components/UnloadGuard';

interface LeaveGuardProps {
  changed: boolean;
  saved: boolean;
  /** Called once the guard has lifted, so it may navigate. */
  onSaved: () => void;
}

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({ changed, saved, onSaved }: LeaveGuardProps): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const unsaved = changed && !saved;

  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);

  return (
    <>
      {unsaved && <UnloadGuard />}
      <DiscardSheet visible={!!leaving} onDiscard={() => leaving && navigation.dispatch(leaving)} onKeep={() => setLeaving(undefined)} />
    </>
  );
}
