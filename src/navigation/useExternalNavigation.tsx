import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { EntrySheet } from '../components/entries/EntrySheet';
import { useOpenOverlay } from '../contexts/OverlayContext';
import { useAppStore } from '../contexts/StoreContext';
import { findProject } from '../domain/appData';
import { getEarlierDate } from '../domain/calendar';
import { computeAmountLeftOn } from '../domain/reminders';
import { MISSING_PROJECT_MESSAGE } from '../store/storeCore';
import { parseProjectUrl } from '../utils/deepLinks';
import { toLocalDate } from '../utils/localTime';
import type { StackRoutes } from './types';

/**
 * Follows widget links and reminder taps. Neither changes any data.
 *
 * @returns The navigation container's `onReady` handler.
 */
export function useExternalNavigation(navigation: NavigationContainerRef<StackRoutes>): () => void {
  const { services, state, actions } = useAppStore();
  const openOverlay = useOpenOverlay();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return undefined;

    /** Shows the project's Detail with Home beneath it, or Home alone if it is missing. */
    function openProject(projectId: string) {
      const tracked = findProject(state.getState().data, projectId);
      const detailRoutes = tracked ? [{ name: 'ProjectDetail', params: { projectId } }] : [];
      navigation.reset({ index: detailRoutes.length, routes: [{ name: 'Tabs' }, ...detailRoutes] });
      if (!tracked) actions.showToast({ tone: 'info', message: MISSING_PROJECT_MESSAGE });
      return tracked;
    }

    const removeUrlListener = services.links.addUrlListener((url) => {
      const projectId = parseProjectUrl(url);
      if (projectId !== null) openProject(projectId);
    });
    const removeResponseListener = services.notifier.addResponseListener((response) => {
      const tracked = openProject(response.projectId);
      if (response.action !== 'log' || tracked?.project.status !== 'active') return;
      const date = getEarlierDate(response.date, toLocalDate(services.clock.getNow()));
      const initialDraft = { date, amount: computeAmountLeftOn(tracked, date) };
      openOverlay(<EntrySheet projectId={response.projectId} initialDraft={initialDraft} />);
    });
    return () => {
      removeUrlListener();
      removeResponseListener();
    };
  }, [isReady, navigation, services, state, actions, openOverlay]);

  return () => setIsReady(true);
}
