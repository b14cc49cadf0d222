import { createContext, type ReactElement } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';

interface OverlayControls {
  /** Shows a sheet or dialog above the others. It replaces an open one of the same component. */
  openOverlay(element: ReactElement): void;
  /** Closes every overlay, after asking if one has unsaved changes, and then calls `onDismissed`. */
  dismissAllOverlays(onDismissed: () => void): void;
}

interface OverlayLayer {
  /** False until the modal is on screen. */
  isPresented: boolean;
  close(): void;
  /** Closes the overlay, after asking if it has unsaved changes. */
  dismiss(): void;
  /** Marks the overlay as having unsaved changes until the result is called. */
  markUnsaved(): () => void;
}

export const OverlayControlsContext = createContext<OverlayControls | null>(null);
OverlayControlsContext.displayName = 'OverlayControlsContext';

export const OverlayLayerContext = createContext<OverlayLayer | null>(null);
OverlayLayerContext.displayName = 'OverlayLayerContext';

export const IsOverlayOpenContext = createContext(false);

export function useOverlayControls(): OverlayControls {
  return useRequiredContext(OverlayControlsContext);
}

export function useOpenOverlay(): OverlayControls['openOverlay'] {
  return useOverlayControls().openOverlay;
}

/** The layer of the sheet or dialog that the calling component is in. */
export function useOverlayLayer(): OverlayLayer {
  return useRequiredContext(OverlayLayerContext);
}
