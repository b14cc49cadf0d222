import { RISK_LABELS } from '../constants/riskLabels';
import type { CalendarDate } from '../domain/calendar';
import { formatDate, formatNumber } from '../domain/format';
import type { Risk } from '../domain/plan';
import type { WidgetDay, WidgetSnapshot } from '../domain/widgetSnapshot';
import { createProjectUrl, HOME_URL } from '../utils/deepLinks';
import { describeProgress } from '../utils/planText';
import { describeWidgetDay, type DayDescription } from './dayDescription';
import { RISK_ICONS, type WidgetIcon } from './widgetIcons';

// The models are plain data without null or undefined, because iOS stores them in a property list.

interface BaseModel {
  url: string;
  accessibilityLabel: string;
}

/** A widget that has no plan to show. */
export interface MessageModel extends BaseModel {
  kind: 'message';
  icon: WidgetIcon;
  message: string;
  /** `message` in a word or two, for the Lock Screen. */
  shortMessage: string;
}

export interface ProjectModel extends BaseModel, DayDescription {
  kind: 'project';
  name: string;
  dateText: string;
  /** `39 of 120` */
  totalText: string;
  /** The completed share of the whole project, 0 to 1. */
  totalProgress: number;
  risk: Risk;
  riskIcon: WidgetIcon;
  riskLabel: string;
  dueText: string;
  /** `dueText` without "Due" when the date includes a year, for the small widget. */
  shortDueText: string;
}

export type WidgetModel = MessageModel | ProjectModel;

const NO_FOCUS_MODEL: MessageModel = {
  kind: 'message',
  icon: 'target',
  message: 'Set a focus project.',
  shortMessage: 'Set focus',
  url: HOME_URL,
  accessibilityLabel: 'Countback. Set a focus project.',
};

export const OUT_OF_DATE_MODEL: MessageModel = {
  kind: 'message',
  icon: 'refresh',
  message: 'Open Countback to update.',
  shortMessage: 'Open app',
  url: HOME_URL,
  accessibilityLabel: 'Open Countback to update.',
};

function createProjectModel(snapshot: WidgetSnapshot, day: WidgetDay, url: string): ProjectModel {
  const { name, done, totalAmount, deadline } = snapshot;
  const description = describeWidgetDay(snapshot, day);
  const riskLabel = RISK_LABELS[day.risk];
  const deadlineText = formatDate(deadline, 'short', day.date);
  const isDueThisYear = deadline.slice(0, 4) === day.date.slice(0, 4);
  const dueText = deadline === day.date ? 'Due today' : `Due ${deadlineText}`;
  const sentences = [
    name,
    formatDate(day.date, 'long', day.date),
    description.summary,
    `${describeProgress(snapshot, done)} done`,
    riskLabel,
    dueText,
  ];
  return {
    ...description,
    kind: 'project',
    url,
    accessibilityLabel: `${sentences.join('. ')}.`,
    name,
    dateText: formatDate(day.date, 'medium', day.date),
    totalText: `${formatNumber(done)} of ${formatNumber(totalAmount)}`,
    totalProgress: done / totalAmount,
    risk: day.risk,
    riskIcon: RISK_ICONS[day.risk],
    riskLabel,
    dueText,
    shortDueText: isDueThisYear ? dueText : deadlineText,
  };
}

/** The formatted content of every widget on `date`. It never uses another date's figures. */
export function createWidgetModel(
  snapshot: WidgetSnapshot | null,
  date: CalendarDate,
): WidgetModel {
  if (!snapshot?.projectId) return NO_FOCUS_MODEL;
  const url = createProjectUrl(snapshot.projectId);
  const day = snapshot.days.find((candidate) => candidate.date === date);
  return day ? createProjectModel(snapshot, day, url) : { ...OUT_OF_DATE_MODEL, url };
}
