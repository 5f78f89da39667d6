import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Button, ButtonRow, type ButtonVariant } from './Button';
import { Dialog } from './Dialog';
import { ErrorText } from './ErrorText';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  /** Runs once per tap; a rejection is shown in the dialog. */
  onConfirm(): Promise<unknown> | void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const confirmation = useAction(async () => onConfirm());
  return (
    <Dialog title={title} message={message} onClose={onCancel}>
      {children}
      <ErrorText message={confirmation.errorMessage} />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          isDisabled={confirmation.isRunning}
        />
        <Button
          isCompact
          variant={confirmVariant}
          label={confirmLabel}
          onPress={confirmation.runAction}
          isBusy={confirmation.isRunning}
        />
      </ButtonRow>
    </Dialog>
  );
}
