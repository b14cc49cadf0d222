import { buildTrackedProject, MONDAY, TUESDAY, WEDNESDAY } from '../../../test/factories';
import { type EntryFormValues, previewEntryForm } from '../entryForm';
import type { ProgressEntry } from '../schemas';

type Values = Partial<EntryFormValues>;

/** 30 of 50 pages are done. */
const tracked = buildTrackedProject({ initialDone: 10 }, [{ amount: 20, date: TUESDAY }]);

function previewValues(values: Values, previous: ProgressEntry | null = null) {
  const defaults = { mode: 'add', amount: '1', date: WEDNESDAY, note: '' } as const;
  const moment = { today: WEDNESDAY, timestamp: `${WEDNESDAY}T09:00:00.000Z` };
  return previewEntryForm(tracked, previous, { ...defaults, ...values }, moment);
}

it.each<[Values, number]>([
  [{ amount: '-4' }, -4],
  [{ mode: 'subtract', amount: '-4' }, -4],
  [{ mode: 'subtract', amount: '30' }, -30],
  [{ mode: 'set', amount: '0' }, -30],
  [{ mode: 'set', amount: '50' }, 20],
  [{ mode: 'set', amount: '35', date: TUESDAY }, 5],
])('reads %j as %i', (values, amount) => {
  expect(previewValues(values)).toMatchObject({ value: { draft: { amount } } });
});

it.each<[Values, RegExp]>([
  [{ amount: '0' }, /other than 0/],
  [{ mode: 'subtract', amount: '0' }, /other than 0/],
  [{ amount: '51' }, /whole project is 50 pages/],
  [{ mode: 'subtract', amount: '31' }, /at most the 30 pages/],
  [{ mode: 'subtract', amount: '11', date: MONDAY }, /at most the 10 pages done by that day/],
  [{ mode: 'set', amount: '30' }, /already at 30 pages/],
  [{ mode: 'set', amount: '-1' }, /from 0 up/],
  [{ mode: 'set', amount: '15', date: MONDAY }, /logged more after that day/],
])('refuses %j', (values, message) => {
  expect(previewValues(values)).toEqual({
    ok: false,
    field: 'amount',
    message: expect.stringMatching(message),
  });
});

it('measures "Set progress" without the entry that is being edited', () => {
  expect(previewValues({ mode: 'set', amount: '25' }, tracked.entries[0])).toMatchObject({
    value: { draft: { amount: 15 } },
  });
});

it('stores a blank note as no note', () => {
  expect(previewValues({ note: '  ' })).toMatchObject({ value: { draft: { note: null } } });
});
