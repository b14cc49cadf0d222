import { parse } from 'papaparse';

import {
  buildData,
  buildTrackedProject,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import type { TrackedProject } from '../../domain/appData';
import { serializeEntriesCsv } from '../entriesCsv';

function exportRows(...projects: TrackedProject[]) {
  return parse<Record<string, string>>(serializeEntriesCsv(buildData(projects)), { header: true })
    .data;
}

it('writes a byte-order mark, a header and CRLF rows, with a negative amount as a number', () => {
  const data = buildData([buildTrackedProject({ initialDone: 5 }, [{ amount: -2 }])]);
  expect(serializeEntriesCsv(data)).toBe(
    '\uFEFFDate,Project,Amount,Unit,Note,Logged at (UTC)\r\n2027-01-11,Essay,-2,pages,,2027-01-11 08:30:00',
  );
});

it('writes only the header when there are no entries', () => {
  expect(serializeEntriesCsv(buildData()).trim()).toBe(
    'Date,Project,Amount,Unit,Note,Logged at (UTC)',
  );
});

it('orders the entries of all projects by date', () => {
  const rows = exportRows(
    buildTrackedProject({}, [
      { amount: 1, date: MONDAY },
      { amount: 1, date: WEDNESDAY },
    ]),
    buildTrackedProject({}, [{ amount: 1, date: TUESDAY }]),
  );
  expect(rows.map((row) => row.Date)).toEqual([MONDAY, TUESDAY, WEDNESDAY]);
});

it.each(['Résumé 论文 📚', 'One, two', 'Line 1\nLine 2', 'A "quote"'])(
  'keeps the note %j',
  (note) => {
    expect(exportRows(buildTrackedProject({}, [{ amount: 1, note }]))).toMatchObject([
      { Note: note },
    ]);
  },
);

it.each(['=SUM(A1)', '+1 page', '-2 pages', '@home', '=SUM(A1)\nLine 2'])(
  'marks the note %j as text',
  (note) => {
    expect(exportRows(buildTrackedProject({}, [{ amount: 1, note }]))).toMatchObject([
      { Note: `'${note}` },
    ]);
  },
);

it('marks a name and a unit that look like formulas as text', () => {
  expect(
    exportRows(buildTrackedProject({ name: '=A1', unit: '+pages' }, [{ amount: 1 }])),
  ).toMatchObject([{ Project: "'=A1", Unit: "'+pages" }]);
});
