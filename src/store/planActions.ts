import type { TrackedProject } from '../domain/appData';
import type { CalendarDate } from '../domain/calendar';
import { addDaysOff, removeDayOff } from '../domain/daysOff';
import { getPlan } from '../domain/projectPlans';
import { validateProjectChange } from '../domain/projectRules';
import { shareDaysOffWithOthers, updateProjects } from '../domain/projects';
import { applyRecoveryChange, type RecoveryChange } from '../domain/recovery';
import { createFailure, createSuccess, type Result } from '../domain/result';
import type { Project } from '../domain/schemas';
import { describeSharedDaysOff } from '../utils/daysOffText';
import { describePaceChange } from '../utils/planText';
import { createUndoAction } from './projectUndo';
import type { StoreCore } from './storeCore';

/** One-tap changes to a project's plan. Each reports its effect and can be undone. */
export function createPlanActions(core: StoreCore) {
  async function changePlan(
    projectId: string,
    message: string,
    createProject: (tracked: TrackedProject, today: CalendarDate) => Result<Project>,
    sharedOffDates: readonly CalendarDate[] = [],
  ): Promise<Result<unknown>> {
    const result = await core.runProjectChange(projectId, (tracked, data, { today, timestamp }) => {
      const project = createProject(tracked, today);
      // There is no form here, so the failure drops its field and is shown as a toast.
      if (!project.ok) return createFailure(project.message);
      const shared = shareDaysOffWithOthers(data, projectId, sharedOffDates, today);
      const nextPlan = getPlan({ ...tracked, project: project.value }, today);
      const paceChange = describePaceChange(getPlan(tracked, today), nextPlan, project.value.unit);
      return createSuccess({
        data: updateProjects(data, [project.value, ...shared.changed], timestamp),
        previousData: data,
        detail: [paceChange, describeSharedDaysOff(shared)].filter(Boolean).join('. '),
      });
    });
    if (result.ok) {
      const action = createUndoAction(core, result.value);
      core.showToast({ tone: 'success', message, detail: result.value.detail, action });
    }
    return result;
  }

  return {
    applyRecovery(projectId: string, change: RecoveryChange): Promise<Result<unknown>> {
      return changePlan(projectId, 'Plan updated', (tracked, today) =>
        validateProjectChange(tracked, applyRecoveryChange(tracked, change, today), today),
      );
    },

    /** @param isShared Also adds the day off to every other active project that can take it. */
    takeDayOff(projectId: string, date: CalendarDate, isShared: boolean): Promise<Result<unknown>> {
      return changePlan(
        projectId,
        'Day off added',
        (tracked, today) => addDaysOff(tracked, [date], today),
        isShared ? [date] : [],
      );
    },

    cancelDayOff(projectId: string, date: CalendarDate): Promise<Result<unknown>> {
      return changePlan(projectId, 'Day off removed', (tracked, today) =>
        removeDayOff(tracked, date, today),
      );
    },
  };
}
