import {
  type AppData,
  findFocusProject,
  findProject,
  listActiveProjects,
  type Moment,
  type TrackedProject,
} from './appData';
import type { CalendarDate } from './calendar';
import { shareDaysOff } from './daysOff';
import { RISK_LEVELS } from './plan';
import { getPlan } from './projectPlans';
import { createFailure, createSuccess, type Result } from './result';
import { PRIORITIES, type Project } from './schemas';

/** The active projects by priority, then risk, then deadline; ties stay in order of creation. */
export function sortActiveProjects(data: AppData, today: CalendarDate): TrackedProject[] {
  return listActiveProjects(data)
    .map((tracked) => {
      const { risk, daysLeft } = getPlan(tracked, today);
      const priorityRank = PRIORITIES.indexOf(tracked.project.priority);
      return { tracked, priorityRank, riskRank: RISK_LEVELS.indexOf(risk), daysLeft };
    })
    .sort(
      (first, second) =>
        first.priorityRank - second.priorityRank ||
        first.riskRank - second.riskRank ||
        first.daysLeft - second.daysLeft,
    )
    .map(({ tracked }) => tracked);
}

/** The completed and archived projects, most recently changed first. */
export function sortInactiveProjects(data: AppData): TrackedProject[] {
  return data.projects
    .filter(({ project }) => project.status !== 'active')
    .sort(
      (first, second) => Date.parse(second.project.updatedAt) - Date.parse(first.project.updatedAt),
    );
}

/** Adds or replaces `project`, keeping its entries. If it has focus, every other project loses it. */
export function putProject(data: AppData, project: Project): AppData {
  const projects = data.projects.map((tracked) => {
    if (tracked.project.id === project.id) return { ...tracked, project };
    const losesFocus = project.isFocus && tracked.project.isFocus;
    return losesFocus ? { ...tracked, project: { ...tracked.project, isFocus: false } } : tracked;
  });
  if (!findProject(data, project.id)) projects.push({ project, entries: [] });
  return { ...data, projects };
}

/** Stores edited `projects` with `timestamp` as their `updatedAt`. */
export function updateProjects(
  data: AppData,
  projects: readonly Project[],
  timestamp: string,
): AppData {
  return projects.reduce(
    (nextData, project) => putProject(nextData, { ...project, updatedAt: timestamp }),
    data,
  );
}

/** Gives focus to the top-sorted active project if `removedProject` had it. */
function passFocus(data: AppData, removedProject: Project, today: CalendarDate): AppData {
  const [successor] = removedProject.isFocus ? sortActiveProjects(data, today) : [];
  return successor ? putProject(data, { ...successor.project, isFocus: true }) : data;
}

/** Completes, archives or reopens `project`. A reopened project takes focus if no other has it. */
export function changeStatus(
  data: AppData,
  project: Project,
  status: Project['status'],
  { today, timestamp }: Moment,
): AppData {
  if (status === project.status) return data;
  const changed = {
    ...project,
    status,
    completedDate: status === 'completed' ? today : null,
    isFocus: status === 'active' && findFocusProject(data) === undefined,
  };
  return passFocus(updateProjects(data, [changed], timestamp), project, today);
}

/** Deletes `project` together with its entries. */
export function deleteProject(data: AppData, project: Project, today: CalendarDate): AppData {
  const projects = data.projects.filter((tracked) => tracked.project.id !== project.id);
  return passFocus({ ...data, projects }, project, today);
}

export interface DayProgress {
  /** The active projects that have, or had, something to do today. */
  dueCount: number;
  metCount: number;
}

/** "2 of 3 done for today": projects on a day off or not yet started are not counted. */
export function countDayProgress(data: AppData, today: CalendarDate): DayProgress {
  const duePlans = listActiveProjects(data)
    .map((tracked) => getPlan(tracked, today))
    .filter((plan) => plan.todayTarget > 0);
  return {
    dueCount: duePlans.length,
    metCount: duePlans.filter((plan) => plan.remainingToday === 0).length,
  };
}

/**
 * Undoes the change from `before` to `after` on the projects that it touched, keeping their current
 * entries. It is refused if one of them has been edited since.
 */
export function revertProjects(data: AppData, before: AppData, after: AppData): Result<AppData> {
  let revertedData = data;
  for (const { project } of before.projects) {
    const changedProject = findProject(after, project.id)?.project;
    if (changedProject === project) continue;
    if (findProject(data, project.id)?.project !== changedProject) {
      return createFailure(`${project.name} has changed since, so this can’t be undone.`);
    }
    revertedData = putProject(revertedData, project);
  }
  return createSuccess(revertedData);
}

/** What adding `dates` as days off would do to the active projects other than `projectId`. */
export function shareDaysOffWithOthers(
  data: AppData,
  projectId: string | null,
  dates: readonly CalendarDate[],
  today: CalendarDate,
): ReturnType<typeof shareDaysOff> {
  const others = listActiveProjects(data).filter(({ project }) => project.id !== projectId);
  return shareDaysOff(others, dates, today);
}
