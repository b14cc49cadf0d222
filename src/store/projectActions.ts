import { type AppData, findProject, type Moment } from '../domain/appData';
import type { SharedDaysOff } from '../domain/daysOff';
import { formatNumber } from '../domain/format';
import { MAX_PROJECT_COUNT } from '../domain/limits';
import { parseProjectForm, type ProjectFormValues } from '../domain/projectForm';
import {
  changeStatus,
  deleteProject,
  putProject,
  shareDaysOffWithOthers,
  updateProjects,
} from '../domain/projects';
import { createFailure, createSuccess, type Result } from '../domain/result';
import type { Project } from '../domain/schemas';
import { describeSharedDaysOff } from '../utils/daysOffText';
import type { DeviceSync } from './deviceSync';
import { createUndoAction } from './projectUndo';
import { type Change, MISSING_PROJECT_MESSAGE, type StoreCore } from './storeCore';

const STATUS_MESSAGES = { active: 'restored', completed: 'completed', archived: 'archived' };

interface ProjectSave {
  project: Project;
  previousData: AppData;
  shared: SharedDaysOff;
}

export function createProjectActions(core: StoreCore, deviceSync: DeviceSync) {
  const { createId, haptics } = core.services;

  function createSave(
    values: ProjectFormValues,
    projectId: string | null,
    data: AppData,
    moment: Moment,
  ): Result<Change<ProjectSave>> {
    const previous = projectId === null ? null : findProject(data, projectId);
    if (previous === undefined) return createFailure(MISSING_PROJECT_MESSAGE);
    if (previous === null && data.projects.length >= MAX_PROJECT_COUNT) {
      const limit = formatNumber(MAX_PROJECT_COUNT);
      return createFailure(
        `Countback holds up to ${limit} projects. Delete an old one to make room.`,
      );
    }
    const { project, failures } = parseProjectForm(values, previous, createId(), moment);
    if (failures[0]) return failures[0];

    const turnsReminderOn = project.reminderEnabled && !previous?.project.reminderEnabled;
    const settings = turnsReminderOn
      ? { ...data.settings, notificationsEnabled: true }
      : data.settings;
    const sharedDates = values.sharedOffDates.filter((date) => project.offDates.includes(date));
    const shared = shareDaysOffWithOthers(data, project.id, sharedDates, moment.today);
    const nextData = updateProjects(
      { ...data, settings },
      [...shared.changed, project],
      moment.timestamp,
    );
    return createSuccess({ data: nextData, project, previousData: data, shared });
  }

  /** If the saved reminder cannot be scheduled, puts the reminder setting back and keeps the rest. */
  async function revertUnscheduledReminder({ project, previousData }: ProjectSave): Promise<void> {
    const { reminderEnabled = false, reminderTime = project.reminderTime } =
      findProject(previousData, project.id)?.project ?? {};
    const isUnchanged = reminderEnabled && reminderTime === project.reminderTime;
    if (!project.reminderEnabled || isUnchanged || (await deviceSync.synchronizeReminders()))
      return;

    await core.runProjectChange(project.id, (tracked, data) => {
      const { notificationsEnabled } = previousData.settings;
      const settings = { ...data.settings, notificationsEnabled };
      const reverted = { ...tracked.project, reminderEnabled, reminderTime };
      return createSuccess({ data: putProject({ ...data, settings }, reverted) });
    });
  }

  return {
    /** Creates a project when `projectId` is null. Resolves to the saved project. */
    async saveProject(
      values: ProjectFormValues,
      projectId: string | null,
    ): Promise<Result<Project>> {
      const result = await core.runChange((data, moment) =>
        createSave(values, projectId, data, moment),
      );
      if (!result.ok) return result;
      const detail = describeSharedDaysOff(result.value.shared);
      core.showToast({ tone: 'success', message: 'Project saved', detail });
      void revertUnscheduledReminder(result.value);
      return createSuccess(result.value.project);
    },

    async setProjectStatus(projectId: string, status: Project['status']): Promise<void> {
      const result = await core.runProjectChange(projectId, ({ project }, data, moment) =>
        createSuccess({
          data: changeStatus(data, project, status, moment),
          previousData: data,
          project,
        }),
      );
      if (!result.ok || result.value.project.status === status) return;
      if (status === 'completed') haptics.playSuccess();
      const message = `${result.value.project.name} ${STATUS_MESSAGES[status]}`;
      core.showToast({ tone: 'success', message, action: createUndoAction(core, result.value) });
    },

    async focusProject(projectId: string): Promise<void> {
      const result = await core.runProjectChange(projectId, ({ project }, data, { timestamp }) => {
        const focused = { ...project, isFocus: project.status === 'active' };
        return createSuccess({
          data: updateProjects(data, [focused], timestamp),
          previousData: data,
          project,
        });
      });
      if (!result.ok) return;
      const message = `${result.value.project.name} is your focus`;
      core.showToast({ tone: 'success', message, action: createUndoAction(core, result.value) });
    },

    async rememberEntryMode(projectId: string, entryMode: Project['entryMode']): Promise<void> {
      await core.runProjectChange(projectId, ({ project }, data) =>
        createSuccess({
          data:
            project.entryMode === entryMode ? data : putProject(data, { ...project, entryMode }),
        }),
      );
    },

    async deleteProject(projectId: string): Promise<void> {
      const result = await core.runProjectChange(projectId, ({ project }, data, { today }) =>
        createSuccess({ data: deleteProject(data, project, today), project }),
      );
      if (result.ok)
        core.showToast({ tone: 'deleted', message: `${result.value.project.name} deleted` });
    },
  };
}
