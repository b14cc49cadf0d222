import { useRef } from 'react';

/** Ignores calls while an earlier one is still running, so that a double tap saves once. */
export function useExclusiveCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => Promise<unknown>,
): (...parameters: Parameters) => Promise<void> {
  const isRunning = useRef(false);
  return async (...parameters) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await callback(...parameters);
    } finally {
      isRunning.current = false;
    }
  };
}
