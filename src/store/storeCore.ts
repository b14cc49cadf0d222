import { createStore } from 'zustand/vanilla';

import {
  type AppData,
  createEmptyData,
  findProject,
  type Moment,
  type TrackedProject,
} from '../domain/appData';
import { createFailure, createSuccess, type Result } from '../domain/result';
import type { Services } from '../services/types';
import { createDataStorage } from '../storage/dataStorage';
import { toLocalDate, toMoment } from '../utils/localTime';
import { createTaskQueue } from '../utils/tasks';
import type { AppState, Toast } from './state';

const WRITE_FAILURE_MESSAGE = 'Couldn’t save. Nothing was changed.';
export const MISSING_PROJECT_MESSAGE = 'That project no longer exists.';

/** The next data, with whatever else the action needs to report on the change. */
export type Change<Details = object> = { data: AppData } & Details;

/** The state and the one write path that every action goes through. */
export function createStoreCore(services: Services) {
  const storage = createDataStorage(services.keyValueStore);
  const enqueue = createTaskQueue();
  const state = createStore<AppState>(() => ({
    launch: { status: 'loading' },
    data: createEmptyData(services.deviceInfo.weekStart),
    today: toLocalDate(services.clock.getNow()),
    toast: null,
  }));

  function getMoment(): Moment {
    return toMoment(services.clock.getNow());
  }

  function showToast(toast: Toast): void {
    state.setState({ toast });
  }

  function dismissToast(toast: Toast): void {
    if (state.getState().toast === toast) state.setState({ toast: null });
  }

  /** Writes `data`, then publishes it. Call it only from a task in the queue. */
  async function commitData(data: AppData): Promise<Result<null>> {
    try {
      await storage.commit(data);
    } catch {
      return createFailure(WRITE_FAILURE_MESSAGE);
    }
    state.setState({ data, today: getMoment().today });
    return createSuccess(null);
  }

  /**
   * Queues `createChange`, which receives the latest data, and commits its result. A failure that
   * names no form field is shown as a toast; forms show the others beside their fields.
   */
  function runChange<Details>(
    createChange: (data: AppData, moment: Moment) => Result<Change<Details>>,
  ): Promise<Result<Change<Details>>> {
    const moment = getMoment();
    return enqueue(async () => {
      const { data, launch } = state.getState();
      const change =
        launch.status === 'ready'
          ? createChange(data, moment)
          : createFailure(WRITE_FAILURE_MESSAGE);
      const commit =
        change.ok && change.value.data !== data ? await commitData(change.value.data) : change;
      if (commit.ok) return change;
      if (commit.field === undefined) showToast({ tone: 'error', message: commit.message });
      return commit;
    });
  }

  /** `runChange` for a change to one project, which may have been deleted in the meantime. */
  function runProjectChange<Details>(
    projectId: string,
    createChange: (
      tracked: TrackedProject,
      data: AppData,
      moment: Moment,
    ) => Result<Change<Details>>,
  ): Promise<Result<Change<Details>>> {
    return runChange((data, moment) => {
      const tracked = findProject(data, projectId);
      return tracked ? createChange(tracked, data, moment) : createFailure(MISSING_PROJECT_MESSAGE);
    });
  }

  return {
    services,
    storage,
    state,
    enqueue,
    getMoment,
    showToast,
    dismissToast,
    commitData,
    runChange,
    runProjectChange,
  };
}

export type StoreCore = ReturnType<typeof createStoreCore>;
