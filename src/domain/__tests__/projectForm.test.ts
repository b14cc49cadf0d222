import {
  buildData,
  buildTrackedProject,
  createSequentialId,
  MONDAY,
  THURSDAY,
  WEDNESDAY,
} from '../../../test/factories';
import type { TrackedProject } from '../appData';
import {
  createDuplicateFormValues,
  createEditFormValues,
  createNewFormValues,
  parseProjectForm,
  type ProjectFormValues,
} from '../projectForm';

type Values = Partial<ProjectFormValues>;

function parseValues(values: ProjectFormValues, previous: TrackedProject | null, today: string) {
  const moment = { today, timestamp: `${today}T09:00:00.000Z` };
  const { project, failures } = parseProjectForm(values, previous, createSequentialId(), moment);
  return { project, failures, invalidFields: failures.map(({ field }) => field) };
}

function parseNew(values: Values) {
  const required = { name: 'Essay', totalAmount: '50', deadline: '2027-01-15' };
  return parseValues(
    { ...createNewFormValues(buildData(), MONDAY), ...required, ...values },
    null,
    MONDAY,
  );
}

function parseEdit(tracked: TrackedProject, values: Values, today = WEDNESDAY) {
  return parseValues({ ...createEditFormValues(tracked), ...values }, tracked, today);
}

describe('a new project', () => {
  it.each<[Values, string]>([
    [{ name: ' \u00A0\u3000\t' }, 'name'],
    [{ name: 'n'.repeat(61) }, 'name'],
    [{ unit: ' ' }, 'unit'],
    [{ unit: 'u'.repeat(13) }, 'unit'],
    [{ totalAmount: '0' }, 'totalAmount'],
    [{ totalAmount: '1,000,001' }, 'totalAmount'],
    [{ totalAmount: '1e3' }, 'totalAmount'],
    [{ done: '-1' }, 'done'],
    [{ done: '1,5' }, 'done'],
    [{ done: '51' }, 'totalAmount'],
    [{ dailyCap: '0' }, 'dailyCap'],
    [{ dailyCap: '12abc' }, 'dailyCap'],
    [{ deadline: '' }, 'deadline'],
    [{ deadline: MONDAY }, 'deadline'],
    [{ startDate: '2027-01-16' }, 'startDate'],
    [{ weeklyOff: [0, 1, 2, 3, 4, 5, 6] }, 'weeklyOff'],
    [{ weeklyOff: [1, 2, 3, 4, 5] }, 'deadline'],
    [{ bufferDays: 5 }, 'bufferDays'],
    [{ bufferDays: 2, startDate: THURSDAY }, 'bufferDays'],
    [{ bufferDays: 61, deadline: '2028-01-01' }, 'bufferDays'],
  ])('with %j has one error, on %s', (values, field) => {
    expect(parseNew(values).invalidFields).toEqual([field]);
  });

  it.each<Values>([
    { name: 'n'.repeat(60), unit: 'u'.repeat(12) },
    { totalAmount: '1' },
    { totalAmount: '1 000 000', done: '1.000.000' },
    { bufferDays: 4 },
    { bufferDays: 60, deadline: '2028-01-01' },
  ])('with %j is valid', (values) => {
    expect(parseNew(values).failures).toEqual([]);
  });

  it('has its name and unit trimmed', () => {
    expect(parseNew({ name: ' Essay ', unit: ' pages ' }).project).toMatchObject({
      name: 'Essay',
      unit: 'pages',
    });
  });
});

describe('an edit', () => {
  const tracked = buildTrackedProject({ initialDone: 10 }, [{ amount: 20 }]);

  it('of nothing changes only the time of the update', () => {
    const { project } = parseEdit(tracked, {});
    expect(project).toEqual({ ...tracked.project, updatedAt: `${WEDNESDAY}T09:00:00.000Z` });
  });

  it('of the done amount adjusts the initial amount', () => {
    expect(parseEdit(tracked, { done: '25' }).project.initialDone).toBe(5);
  });

  it('says why the done amount cannot go below the entries', () => {
    expect(parseEdit(tracked, { done: '19' }).failures).toMatchObject([
      { field: 'done', message: expect.stringContaining('entries add up to 20') },
    ]);
  });

  it('refuses a total below the initial amount, even when less is done now', () => {
    const corrected = buildTrackedProject({ initialDone: 40 }, [{ amount: -20 }]);
    expect(parseEdit(corrected, { totalAmount: '30' }).invalidFields).toEqual(['done']);
  });

  it('may move the deadline to today', () => {
    expect(parseEdit(tracked, { deadline: WEDNESDAY }).failures).toEqual([]);
  });

  it('of an overdue project’s schedule needs a new deadline', () => {
    expect(parseEdit(tracked, { weeklyOff: [0] }, '2027-01-20').invalidFields).toEqual([
      'deadline',
    ]);
  });
});

it('does not turn reminders back on through a duplicate', () => {
  const { project } = buildTrackedProject({ reminderEnabled: true });
  expect(createDuplicateFormValues(project, buildData(), MONDAY).reminderEnabled).toBe(false);
});
