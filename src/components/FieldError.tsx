import { AppText } from './AppText';

export function FieldError({ message, isCentered }: { message?: string; isCentered?: boolean }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="small" color="danger" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
