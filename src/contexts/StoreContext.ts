import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Services } from '../services/types';
import type { AppStore } from '../store/createAppStore';
import type { AppState } from '../store/state';

export const StoreContext = createContext<AppStore | null>(null);
StoreContext.displayName = 'StoreContext';

export function useAppStore(): AppStore {
  return useRequiredContext(StoreContext);
}

export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore().state, selector);
}

export function useActions(): AppStore['actions'] {
  return useAppStore().actions;
}

export function useServices(): Services {
  return useAppStore().services;
}

export function useToday(): AppState['today'] {
  return useAppState((state) => state.today);
}
