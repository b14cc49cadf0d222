import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

export function FieldError({ message, isCentered }: { message?: string; isCentered?: boolean }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <AppText role="alert" variant="small" color="danger" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
