import { AppText } from './AppText';

interface ErrorTextProps {
  message: string | null | undefined;
}

export function ErrorText({ message }: ErrorTextProps) {
  return message ? (
    <AppText role="alert" aria-live="polite" variant="small" color="danger">
      {message}
    </AppText>
  ) : null;
}
