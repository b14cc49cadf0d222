import { addDays, listDates } from '../../src/domain/calendar';
import { toInstant } from '../../src/utils/localTime';
import {
  buildTrackedProject,
  type EntryOverrides,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../test/factories';

/** The time at which the samples below look as their comments say. */
export const SAMPLE_NOW = `${WEDNESDAY}T15:00`;

export function createEntry(
  date: string,
  time: string,
  amount: number,
  note: string | null = null,
): EntryOverrides {
  return { date, amount, note, createdAt: toInstant(date, time).toISOString() };
}

/** At risk, with 3 of today's 8 pages to go. */
export function createThesis() {
  return buildTrackedProject(
    {
      name: 'Thesis draft',
      totalAmount: 120,
      startDate: '2027-01-04',
      deadline: '2027-01-29',
      weeklyOff: [0, 6],
      bufferDays: 2,
      dailyCap: 10,
      priority: 'high',
      isFocus: true,
    },
    [
      createEntry('2027-01-04', '18:10', 7),
      createEntry('2027-01-05', '19:45', 8),
      createEntry('2027-01-06', '17:20', 7),
      createEntry('2027-01-07', '21:05', 4),
      createEntry(MONDAY, '18:02', 3),
      createEntry(TUESDAY, '20:15', 5),
      createEntry(WEDNESDAY, '09:41', 5, 'Methods section'),
    ],
  );
}

/** Late: 13 a day against a limit of 10. */
export function createProblemSet() {
  return buildTrackedProject(
    {
      name: 'Calculus problem set',
      unit: 'problems',
      totalAmount: 75,
      startDate: TUESDAY,
      deadline: '2027-01-18',
      weeklyOff: [0],
      dailyCap: 10,
      priority: 'high',
    },
    [createEntry(TUESDAY, '17:24', 12), createEntry(TUESDAY, '17:30', -2, 'Counted twice')],
  );
}

/** On track, with today's target met. */
export function createNovel() {
  const startDate = addDays(WEDNESDAY, -5);
  return buildTrackedProject(
    { name: 'Middlemarch', totalAmount: 870, startDate, deadline: '2027-02-05' },
    listDates(startDate, WEDNESDAY).map((date) => createEntry(date, '13:20', 30)),
  );
}

/** On track, with nothing logged today. */
export function createVocabulary() {
  return buildTrackedProject(
    {
      name: 'Spanish vocabulary',
      unit: 'words',
      totalAmount: 1000,
      startDate: MONDAY,
      deadline: '2027-03-01',
      priority: 'low',
    },
    [createEntry(MONDAY, '21:05', 20), createEntry(TUESDAY, '08:10', 20)],
  );
}

export function createCompletedReport() {
  return buildTrackedProject(
    {
      name: 'Lab report',
      totalAmount: 24,
      startDate: '2026-12-07',
      deadline: '2026-12-18',
      status: 'completed',
      completedDate: '2026-12-14',
    },
    listDates('2026-12-07', '2026-12-14').map((date) => createEntry(date, '19:30', 3)),
  );
}

export function createArchivedCourse() {
  return buildTrackedProject(
    {
      name: 'Statistics course',
      unit: 'lessons',
      totalAmount: 40,
      startDate: '2027-01-02',
      deadline: '2027-01-21',
      status: 'archived',
    },
    listDates('2027-01-02', '2027-01-08').map((date) => createEntry(date, '07:45', 2)),
  );
}

export const ACTIVE_SAMPLES = [createThesis, createProblemSet, createNovel, createVocabulary];
export const INACTIVE_SAMPLES = [createCompletedReport, createArchivedCourse];
export const ALL_SAMPLES = [...ACTIVE_SAMPLES, ...INACTIVE_SAMPLES];
