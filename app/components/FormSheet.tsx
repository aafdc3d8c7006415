import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';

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
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const answers: ButtonProps[] = [
    { label: t('unsaved.keep'), onPress: () => setAsking(false) },
    { label: t('unsaved.discard'), onPress: onClose, variant: 'dangerText' },
  ];
  const footer = asking ? (
    <Banner tone="warning" message={t('unsaved.message')} actions={answers} />
  ) : (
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
    <Sheet visible title={title} onClose={close} footer={footer}>
      {children}
    </Sheet>
  );
}
