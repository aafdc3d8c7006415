import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  variant?: ButtonProps['variant'];
  busy?: boolean;
  error?: unknown;
}

export function ConfirmSheet(props: PropsWithChildren<ConfirmSheetProps>): ReactElement {
  const { message, confirmLabel, cancelLabel, onConfirm, variant, busy, error, children, ...sheet } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button label={confirmLabel} variant={variant} busy={busy} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={sheet.onClose} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
