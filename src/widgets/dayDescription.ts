import { addDays } from '../domain/calendar';
import { formatAmount, formatDate, formatNumber } from '../domain/format';
import type { WidgetDay, WidgetSnapshot } from '../domain/widgetSnapshot';
import type { WidgetIcon } from './widgetIcons';

/** The largest target whose caption fits beside the number in the small widget. */
const MAX_INLINE_TARGET = 99;
/** The longest target text that keeps its unit in the medium widget. */
const MAX_DETAIL_LENGTH = 14;

/** The part of a widget that depends on the kind of day. */
export interface DayDescription {
  /** A formatted number, or a short status when `icon` is present. */
  headline: string;
  icon?: WidgetIcon;
  /** Follows `headline` in the small widget: `of 8 to go`. */
  caption: string;
  isCaptionInline: boolean;
  /** Inside the ring, under the number or the icon: `to go`. */
  ringCaption: string;
  /** Follows the date in the medium widget: `Target 8 pages`. */
  detail: string;
  /** The day in one sentence without a full stop, for screen readers. */
  summary: string;
  /** How far the ring is closed, 0 to 1. */
  progress: number;
  tone: 'accent' | 'success' | 'danger';
}

function describeTarget({ unit }: WidgetSnapshot, day: WidgetDay): DayDescription {
  const remaining = formatNumber(day.remainingToday);
  const target = formatAmount(day.todayTarget, unit);
  return {
    headline: remaining,
    caption: `of ${formatNumber(day.todayTarget)} to go`,
    isCaptionInline: day.todayTarget <= MAX_INLINE_TARGET,
    ringCaption: 'to go',
    detail: `Target ${target.length <= MAX_DETAIL_LENGTH ? target : formatNumber(day.todayTarget)}`,
    summary: `${remaining} of ${target} to go today`,
    progress: 1 - day.remainingToday / day.todayTarget,
    tone: 'accent',
  };
}

function describeBufferDay(snapshot: WidgetSnapshot, day: WidgetDay): DayDescription {
  const description = describeTarget(snapshot, day);
  return {
    ...description,
    caption: `${description.caption} · Buffer day`,
    isCaptionInline: false,
    detail: `Buffer target ${formatNumber(day.todayTarget)}`,
    summary: `Buffer day. ${description.summary}`,
  };
}

function describeOverdueDay({ unit, done, totalAmount }: WidgetSnapshot): DayDescription {
  return {
    headline: formatNumber(totalAmount - done),
    caption: `${unit} left in total`,
    isCaptionInline: false,
    ringCaption: 'overdue',
    detail: 'Set a new deadline',
    summary: `${formatAmount(totalAmount - done, unit)} left in total`,
    progress: done / totalAmount,
    tone: 'danger',
  };
}

/** A day with nothing to do shows an icon and a status in place of a number. */
function describeStatus(
  icon: WidgetIcon,
  status: string,
  note: string,
  isAchieved: boolean,
): DayDescription {
  return {
    headline: status,
    icon,
    caption: note,
    isCaptionInline: false,
    ringCaption: status,
    detail: note,
    summary: `${status}. ${note}`,
    progress: isAchieved ? 1 : 0,
    tone: isAchieved ? 'success' : 'accent',
  };
}

/** `Next: 10 tomorrow` or `Next: 13 on Jan 18`. */
function formatNextTarget(prefix: string, { date, nextWorkday, requiredPace }: WidgetDay): string {
  if (nextWorkday === null) return 'No workdays left';
  const dayText =
    nextWorkday === addDays(date, 1) ? 'tomorrow' : `on ${formatDate(nextWorkday, 'short', date)}`;
  return `${prefix}: ${formatNumber(requiredPace)} ${dayText}`;
}

export function describeWidgetDay(snapshot: WidgetSnapshot, day: WidgetDay): DayDescription {
  switch (day.dayState) {
    case 'working':
      return describeTarget(snapshot, day);
    case 'inBuffer':
      return describeBufferDay(snapshot, day);
    case 'overdue':
      return describeOverdueDay(snapshot);
    case 'targetMet':
      return describeStatus('check', 'Target met', formatNextTarget('Next', day), true);
    case 'dayOff':
      return describeStatus('cup', 'Day off', formatNextTarget('Next', day), false);
    case 'notStarted':
      return describeStatus('calendar', 'Not started', formatNextTarget('First', day), false);
    case 'finished':
      return describeStatus('flag', 'All done', 'Nothing left to do', true);
  }
}
