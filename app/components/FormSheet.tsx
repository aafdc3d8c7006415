import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';
import { UnloadGuard } from './UnloadGuard';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
  submit: ButtonProps;
  error: unknown;
  /** Stays in view above the button. */
  note?: ReactNode;
  /** Something has been typed, so closing asks first. */
  changed: boolean;
}

/** An open sheet that holds a form. */
export function FormSheet({ title, onClose, submit, error, note, changed, children }: PropsWithChildren<FormSheetProps>): ReactElement {
  const [asking, setAsking] = useState(false);
  const footer = (
    <>
      <ErrorBanner error={error} />
      {note}
      <Button {...submit} />
    </>
  );
  const close = (): void => {
    // What is already on its way cannot be discarded.
    if (submit.busy) return;
    if (changed) setAsking(true);
    else onClose();
  };

  return (
    <Sheet visible title={title} onClose={close} lasting={changed} footer={footer}>
      {children}
      {changed && <UnloadGuard />}
      <DiscardSheet visible={asking} onDiscard={onClose} onKeep={() => setAsking(false)} />
    </Sheet>
  );
}
