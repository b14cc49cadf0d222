import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface Overlay {
  id: number;
  element: ReactElement;
}

interface OverlayStack {
  /** Bottom first. The last one stays here, and on screen, while the modal fades out. */
  overlays: Overlay[];
  isOpen: boolean;
}

/** The open sheets and dialogs, with functions that keep their identity across renders. */
export function useOverlayStack() {
  const [stack, setStack] = useState<OverlayStack>({ overlays: [], isOpen: false });
  const overlayCount = useRef(0);

  const controls = useMemo(
    () => ({
      openOverlay(element: ReactElement) {
        Keyboard.dismiss();
        overlayCount.current += 1;
        const overlay = { id: overlayCount.current, element };
        setStack(({ overlays, isOpen }) => {
          const others = overlays.filter((other) => isOpen && other.element.type !== element.type);
          return { overlays: [...others, overlay], isOpen: true };
        });
      },
      closeOverlay(id: number) {
        setStack(({ overlays, isOpen }) => {
          const others = overlays.filter((overlay) => overlay.id !== id);
          return others.length > 0 ? { overlays: others, isOpen } : { overlays, isOpen: false };
        });
      },
      closeAllOverlays() {
        setStack((current) => (current.isOpen ? { ...current, isOpen: false } : current));
      },
    }),
    [],
  );

  return { ...stack, ...controls };
}
