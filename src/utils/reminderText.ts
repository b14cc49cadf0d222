import { formatAmount, formatDaysLeft } from '../domain/format';
import type { Reminder } from '../domain/reminders';
import type { Project } from '../domain/schemas';
import type { ReminderMessage } from '../services/types';
import { describeRisk } from './planText';

export function createReminderMessage(
  project: Project,
  { kind, date, plan }: Reminder,
): ReminderMessage {
  const amountLeft = `${formatAmount(plan.remainingToday, project.unit)} to go today.`;
  if (kind === 'daily') {
    return { title: project.name, body: `${amountLeft} ${formatDaysLeft(plan.daysLeft)}.`, date };
  }
  const advice = describeRisk(project, plan, date);
  return {
    title: `${project.name} is ${plan.risk === 'late' ? 'running late' : 'at risk'}`,
    body: plan.remainingToday > 0 ? `${amountLeft} ${advice}` : advice,
    date,
  };
}
