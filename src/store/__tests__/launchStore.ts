import { MONDAY } from '../../../test/factories';
import { createFakeServices, type FakeServices } from '../../../test/fakes/services';
import { writeStoredData } from '../../../test/storedData';
import { type AppData, findProject, type TrackedProject } from '../../domain/appData';
import {
  createEditFormValues,
  createNewFormValues,
  type ProjectFormValues,
} from '../../domain/projectForm';
import { getPlan } from '../../domain/projectPlans';
import { createAppStore } from '../createAppStore';

interface LaunchOptions {
  data?: AppData;
  /** The local date and time, as `YYYY-MM-DDTHH:mm`. */
  now?: string;
  services?: FakeServices;
}

/** Runs the work that follows an action: reminders, the widget and their stored records. */
export function flushTasks(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the real store on fakes. A further call with the same `services` is a relaunch. */
export async function launchStore({
  data,
  now = `${MONDAY}T09:00`,
  services = createFakeServices(),
}: LaunchOptions = {}) {
  // A new fake clock also drops the timers of an earlier launch.
  jest.useFakeTimers({ now: new Date(now) });
  if (data) await writeStoredData(services.keyValueStore, data);
  const { state, actions, startSession } = createAppStore(services);
  startSession();
  await flushTasks();

  function getTracked(projectId: string): TrackedProject {
    const tracked = findProject(state.getState().data, projectId);
    if (!tracked) throw new Error(`No project has projectId ${projectId}.`);
    return tracked;
  }

  async function saveProject(values: ProjectFormValues, projectId: string | null) {
    const result = await actions.saveProject(values, projectId);
    await flushTasks();
    return result;
  }

  async function sendAppState(appState: 'foreground' | 'background'): Promise<void> {
    services.lifecycle.sendState(appState);
    await flushTasks();
  }

  return {
    services,
    actions,
    getState: state.getState,
    getData: () => state.getState().data,
    getToast: () => state.getState().toast,
    getTracked,
    getPlan: (projectId: string) => getPlan(getTracked(projectId), state.getState().today),
    sendAppState,

    /** Saves a new project: by default 50 pages due on Friday, January 15. */
    createProject(values: Partial<ProjectFormValues> = {}) {
      const defaults = createNewFormValues(state.getState().data, state.getState().today);
      const required = { name: 'Essay', totalAmount: '50', deadline: '2027-01-15' };
      return saveProject({ ...defaults, ...required, ...values }, null);
    },

    editProject(projectId: string, values: Partial<ProjectFormValues>) {
      return saveProject({ ...createEditFormValues(getTracked(projectId)), ...values }, projectId);
    },

    async pressToastAction(): Promise<void> {
      const action = state.getState().toast?.action;
      if (!action) throw new Error('The current toast has no action.');
      action.onPress();
      await flushTasks();
    },

    /** Returns from the background at the local time `time`. Timers do not run in between. */
    resumeAt(time: string): Promise<void> {
      jest.setSystemTime(new Date(time));
      return sendAppState('foreground');
    },
  };
}

export type TestStore = Awaited<ReturnType<typeof launchStore>>;
