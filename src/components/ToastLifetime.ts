import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useActions, useAppState } from '../contexts/StoreContext';

const TIMEOUT_MS = 5_000;
const ERROR_TIMEOUT_MS = 8_000;

/** Announces each toast to screen readers and dismisses it after its timeout. */
export function ToastLifetime(): null {
  const toast = useAppState((state) => state.toast);
  const { dismissToast } = useActions();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].join('\n').trim());
    const delay = toast.tone === 'error' ? ERROR_TIMEOUT_MS : TIMEOUT_MS;
    const timeout = setTimeout(() => dismissToast(toast), delay);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  return null;
}
