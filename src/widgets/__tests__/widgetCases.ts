import {
  buildData,
  buildTrackedProject,
  type EntryOverrides,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import type { CalendarDate } from '../../domain/calendar';
import type { Project } from '../../domain/schemas';
import { createWidgetSnapshot, type WidgetSnapshot } from '../../domain/widgetSnapshot';
import { toInstant, toMoment } from '../../utils/localTime';

const MONDAY_MORNING = toMoment(toInstant(MONDAY, '09:00'));

/** The snapshot on Monday of a focus project; by default 50 pages from Monday to Friday. */
export function buildSnapshot(
  overrides: Partial<Project> = {},
  entries: EntryOverrides[] = [],
): WidgetSnapshot {
  const tracked = buildTrackedProject({ isFocus: true, ...overrides }, entries);
  return createWidgetSnapshot(buildData([tracked]), MONDAY_MORNING);
}

export const EMPTY_SNAPSHOT = createWidgetSnapshot(buildData(), MONDAY_MORNING);

interface WidgetCase {
  state: string;
  snapshot: WidgetSnapshot;
  date: CalendarDate;
  /** Texts that each layout must include. */
  small: string[];
  medium: string[];
  circular: string[];
}

const LONG_NAME = 'Translation of the collected letters, volumes two and three';

export const WIDGET_CASES: WidgetCase[] = [
  {
    state: 'working',
    snapshot: buildSnapshot({}, [{ amount: 7 }]),
    date: MONDAY,
    small: ['Essay', 'Mon, Jan 11', '3', 'of 10 to go', 'On track', 'Due Jan 15'],
    medium: ['Essay', 'Mon, Jan 11 · Target 10 pages', '3', '7 of 50', 'On track', 'Due Jan 15'],
    circular: ['3', 'to go'],
  },
  {
    state: 'at risk',
    snapshot: buildSnapshot({}, [{ amount: 10 }]),
    date: WEDNESDAY,
    small: ['14', 'of 14 to go', 'At risk'],
    medium: ['14', 'Wed, Jan 13 · Target 14 pages', 'At risk'],
    circular: ['14', 'to go'],
  },
  {
    state: 'target met',
    snapshot: buildSnapshot({}, [{ amount: 10 }]),
    date: MONDAY,
    small: ['Target met', 'Next: 10 tomorrow'],
    medium: ['Target met', 'Mon, Jan 11 · Next: 10 tomorrow'],
    circular: ['Target met'],
  },
  {
    state: 'day off',
    snapshot: buildSnapshot({ offDates: [MONDAY, TUESDAY] }),
    date: MONDAY,
    small: ['Day off', 'Next: 17 on Jan 13'],
    medium: ['Day off', 'Mon, Jan 11 · Next: 17 on Jan 13'],
    circular: ['Day off'],
  },
  {
    state: 'not started',
    snapshot: buildSnapshot({ startDate: THURSDAY }),
    date: MONDAY,
    small: ['Not started', 'First: 25 on Jan 14'],
    medium: ['Not started', 'Mon, Jan 11 · First: 25 on Jan 14'],
    circular: ['Not started'],
  },
  {
    state: 'in buffer',
    snapshot: buildSnapshot({ bufferDays: 2, dailyCap: 20 }, [{ amount: 20 }]),
    date: THURSDAY,
    small: ['30', 'of 30 to go · Buffer day', 'Late'],
    medium: ['30', 'Thu, Jan 14 · Buffer target 30', 'Late'],
    circular: ['30', 'to go'],
  },
  {
    state: 'overdue',
    snapshot: buildSnapshot({}, [{ amount: 38 }]),
    date: '2027-01-18',
    small: ['12', 'pages left in total', 'Overdue'],
    medium: ['12', 'overdue', 'Mon, Jan 18 · Set a new deadline', 'Overdue'],
    circular: ['12', 'overdue'],
  },
  {
    state: 'finished',
    snapshot: buildSnapshot({}, [{ amount: 50 }]),
    date: TUESDAY,
    small: ['All done', 'Done'],
    medium: ['All done', '50 of 50', 'Done'],
    circular: ['All done'],
  },
  {
    state: 'longest texts',
    snapshot: buildSnapshot({
      name: LONG_NAME,
      unit: 'translations',
      totalAmount: 1_000_000,
      deadline: MONDAY,
    }),
    date: MONDAY,
    small: [LONG_NAME, '1,000,000', 'of 1,000,000 to go', 'Due today'],
    medium: [LONG_NAME, '1,000,000', 'Mon, Jan 11 · Target 1,000,000'],
    circular: ['1,000,000'],
  },
  {
    state: 'due next year',
    snapshot: buildSnapshot({ totalAmount: 37_000, deadline: '2028-01-20' }),
    date: MONDAY,
    small: ['99', 'Jan 20, 2028'],
    medium: ['99', 'Due Jan 20, 2028'],
    circular: ['99'],
  },
  {
    state: 'out of date',
    snapshot: buildSnapshot(),
    date: '2027-01-25',
    small: ['Open Countback to update.'],
    medium: ['Open Countback to update.'],
    circular: ['Open app'],
  },
  {
    state: 'no focus',
    snapshot: EMPTY_SNAPSHOT,
    date: MONDAY,
    small: ['Set a focus project.'],
    medium: ['Set a focus project.'],
    circular: ['Set focus'],
  },
];

/** A node of the tree that either library sends to native code. */
export interface WidgetNode {
  type: string;
  props: Record<string, unknown>;
  children?: unknown;
}

/** Lists the nodes depth first. Android nests them in `children`, iOS in `props.children`. */
export function listNodes(tree: unknown): WidgetNode[] {
  if (Array.isArray(tree)) return tree.flatMap(listNodes);
  if (!tree) return [];
  const node = tree as WidgetNode;
  return [node, ...listNodes(node.children ?? node.props.children)];
}

export function listTexts(tree: unknown): unknown[] {
  return listNodes(tree).flatMap((node) => node.props.text ?? []);
}
