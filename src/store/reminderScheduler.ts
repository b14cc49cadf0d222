import {
  type AppData,
  findProject,
  listActiveProjects,
  type TrackedProject,
} from '../domain/appData';
import { addDays, type CalendarDate } from '../domain/calendar';
import { isBehind } from '../domain/plan';
import { getPlan } from '../domain/projectPlans';
import { planReminders, type Reminder, shareReminderBudget } from '../domain/reminders';
import type { ScheduledNotification } from '../domain/schemas';
import type { Notifier } from '../services/types';
import { toInstant, toLocalDate, toLocalTime } from '../utils/localTime';
import { createReminderMessage } from '../utils/reminderText';

interface ProjectReminders {
  tracked: TrackedProject;
  /** The first date whose reminder time had not passed when `reminders` was planned. */
  firstDate: CalendarDate;
  reminders: Reminder[];
}

interface ScheduledProject extends ProjectReminders {
  /** One record for each reminder that fitted the budget. */
  records: ScheduledNotification[];
}

interface LocalClock {
  now: Date;
  today: CalendarDate;
  tomorrow: CalendarDate;
  /** `HH:mm` */
  time: string;
}

function readLocalClock(now: Date): LocalClock {
  const today = toLocalDate(now);
  return { now, today, tomorrow: addDays(today, 1), time: toLocalTime(now) };
}

function listRemindedProjects(data: AppData): TrackedProject[] {
  if (!data.settings.notificationsEnabled) return [];
  return listActiveProjects(data).filter(({ project }) => project.reminderEnabled);
}

/** The risk reminders that have fired in an episode that still lasts, with reminders on or off. */
function listFiredRiskRecords(data: AppData, { now, today }: LocalClock): ScheduledNotification[] {
  return data.notifications.filter(({ projectId, kind, fireAt }) => {
    if (kind !== 'risk' || new Date(fireAt) > now) return false;
    const tracked = findProject(data, projectId);
    return tracked?.project.status === 'active' && isBehind(getPlan(tracked, today).risk);
  });
}

/** Keeps the device's pending notifications equal to what the data calls for. */
export function createReminderScheduler(notifier: Notifier) {
  /** What the device holds, by project id; null when that is unknown. */
  let scheduledProjects: Map<string, ScheduledProject> | null = null;

  function planProject(
    tracked: TrackedProject,
    previous: ScheduledProject | undefined,
    firedRiskRecords: readonly ScheduledNotification[],
    { today, tomorrow, time }: LocalClock,
  ): ProjectReminders {
    const { id, reminderTime } = tracked.project;
    const firstDate = reminderTime > time ? today : tomorrow;
    if (previous?.tracked === tracked && previous.firstDate === firstDate) return previous;

    const hasRiskReminderFired = firedRiskRecords.some(({ projectId }) => projectId === id);
    const reminders = planReminders(tracked, today, firstDate, hasRiskReminderFired);
    return { tracked, firstDate, reminders };
  }

  async function scheduleProject(
    planned: ProjectReminders,
    count: number,
  ): Promise<ScheduledProject> {
    const { project } = planned.tracked;
    const records: ScheduledNotification[] = [];
    for (const reminder of planned.reminders.slice(0, count)) {
      const { kind, date } = reminder;
      const fireAt = toInstant(date, project.reminderTime);
      const message = createReminderMessage(project, reminder);
      const notificationId = await notifier.schedule(project.id, kind, fireAt, message);
      records.push({ projectId: project.id, notificationId, fireAt: fireAt.toISOString(), kind });
    }
    return { ...planned, records };
  }

  /**
   * Re-creates the reminders of each project whose data or share of the budget changed, and resolves
   * to the records to store. Calls must not overlap.
   *
   * @param isFull Re-creates every reminder, for when the day or the time zone may have changed.
   */
  async function synchronize(
    data: AppData,
    now: Date,
    isFull: boolean,
  ): Promise<ScheduledNotification[]> {
    const previousProjects = isFull ? null : scheduledProjects;
    // If a call below rejects, the next run starts over.
    scheduledProjects = null;

    const clock = readLocalClock(now);
    const firedRiskRecords = listFiredRiskRecords(data, clock);
    const plannedProjects = listRemindedProjects(data).map((tracked) =>
      planProject(tracked, previousProjects?.get(tracked.project.id), firedRiskRecords, clock),
    );
    const counts = shareReminderBudget(plannedProjects.map(({ reminders }) => reminders));
    const nextProjects = new Map<string, ScheduledProject>();
    plannedProjects.forEach((planned, index) => {
      const previous = previousProjects?.get(planned.tracked.project.id);
      if (previous === planned && previous.records.length === counts[index]) {
        nextProjects.set(planned.tracked.project.id, previous);
      }
    });

    // Every cancellation comes first, so the pending count never exceeds the budget.
    if (!previousProjects) await notifier.cancelAll();
    for (const projectId of previousProjects?.keys() ?? []) {
      if (!nextProjects.has(projectId)) await notifier.cancelForProject(projectId);
    }
    for (const [index, planned] of plannedProjects.entries()) {
      const { id } = planned.tracked.project;
      if (!nextProjects.has(id))
        nextProjects.set(id, await scheduleProject(planned, counts[index] ?? 0));
    }

    scheduledProjects = nextProjects;
    return [...firedRiskRecords, ...[...nextProjects.values()].flatMap(({ records }) => records)];
  }

  return { synchronize };
}
