import { useEffect, useState } from 'react';

const PRESENTATION_TIMEOUT_MS = 2_000;

/**
 * Tracks whether the modal is really on screen. iOS refuses to present it over the share sheet or a
 * picker, and React Native does not retry, so `modalKey` changes until a new `Modal` succeeds.
 */
export function useModalPresentation(isOpen: boolean) {
  const [modalKey, setModalKey] = useState(0);
  const [isPresented, setIsPresented] = useState(false);
  if (isPresented && !isOpen) setIsPresented(false);

  useEffect(() => {
    if (!isOpen || isPresented) return undefined;
    const interval = setInterval(() => setModalKey((key) => key + 1), PRESENTATION_TIMEOUT_MS);
    return () => clearInterval(interval);
  }, [isOpen, isPresented]);

  return { modalKey, isPresented, handleShow: () => setIsPresented(true) };
}
