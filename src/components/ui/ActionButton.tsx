import type { Action } from '../../hooks/useAction';
import { Button, type ButtonProps } from './Button';
import { ErrorText } from './ErrorText';

interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  action: Action<[]>;
}

/** Runs `action`, is busy while it runs, and shows its failure above the button. */
export function ActionButton({ action, ...buttonProps }: ActionButtonProps) {
  return (
    <>
      <ErrorText message={action.errorMessage} />
      <Button
        {...buttonProps}
        onPress={action.runAction}
        isBusy={action.isRunning}
      />
    </>
  );
}
