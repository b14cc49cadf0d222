import { createContext, type ReactElement } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';

/** Shows a sheet or dialog above the others. It replaces an open one of the same component. */
export type OpenOverlay = (element: ReactElement) => void;

export interface OverlayLayer {
  close(): void;
  /** Sets what Android's back button does while this overlay is on top. */
  setBackHandler(handler: () => void): void;
}

export const OpenOverlayContext = createContext<OpenOverlay | null>(null);
OpenOverlayContext.displayName = 'OpenOverlayContext';

export const OverlayLayerContext = createContext<OverlayLayer | null>(null);
OverlayLayerContext.displayName = 'OverlayLayerContext';

export const IsOverlayOpenContext = createContext(false);

export function useOpenOverlay(): OpenOverlay {
  return useRequiredContext(OpenOverlayContext);
}

/** The layer of the sheet or dialog that the calling component is in. */
export function useOverlayLayer(): OverlayLayer {
  return useRequiredContext(OverlayLayerContext);
}
