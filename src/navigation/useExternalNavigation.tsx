import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { EntrySheet } from '../components/entries/EntrySheet';
import { useOverlayControls } from '../contexts/OverlayContext';
import { useAppStore } from '../contexts/StoreContext';
import { findProject } from '../domain/appData';
import { getEarlierDate } from '../domain/calendar';
import { computeAmountLeftOn } from '../domain/reminders';
import type { ReminderResponse } from '../services/types';
import { MISSING_PROJECT_MESSAGE } from '../store/storeCore';
import { HOME_URL, parseProjectUrl } from '../utils/deepLinks';
import { toLocalDate } from '../utils/localTime';
import type { StackRoutes } from './types';

/**
 * Follows widget links and reminder taps. Neither changes any data.
 *
 * @returns The navigation container's `onReady` handler.
 */
export function useExternalNavigation(navigation: NavigationContainerRef<StackRoutes>): () => void {
  const { services, state, actions } = useAppStore();
  const { openOverlay, dismissAllOverlays } = useOverlayControls();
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

    function followResponse({ projectId, action, date: reminderDate }: ReminderResponse) {
      const tracked = openProject(projectId);
      if (action !== 'log' || tracked?.project.status !== 'active') return;
      const date = getEarlierDate(reminderDate, toLocalDate(services.clock.getNow()));
      const initialDraft = { date, amount: computeAmountLeftOn(tracked, date) };
      openOverlay(<EntrySheet projectId={projectId} initialDraft={initialDraft} />);
    }

    const removeUrlListener = services.links.addUrlListener((url) => {
      const projectId = parseProjectUrl(url);
      if (projectId !== null) dismissAllOverlays(() => openProject(projectId));
      else if (url === HOME_URL)
        dismissAllOverlays(() => navigation.reset({ routes: [{ name: 'Tabs' }] }));
    });
    const removeResponseListener = services.notifier.addResponseListener((response) =>
      dismissAllOverlays(() => followResponse(response)),
    );
    return () => {
      removeUrlListener();
      removeResponseListener();
    };
  }, [isReady, navigation, services, state, actions, openOverlay, dismissAllOverlays]);

  return () => setIsReady(true);
}
