import {
  buildData,
  buildProject,
  buildTrackedProject,
  MONDAY,
  TUESDAY,
} from '../../../test/factories';
import type { TrackedProject } from '../../domain/appData';
import { MAX_BACKUP_BYTES } from '../../domain/limits';
import { parseBackup, readBackupFile, serializeBackup } from '../backup';
import { serializeEntriesCsv } from '../entriesCsv';
import { EXPORTED_AT, getFirstProject } from './helpers';

const data = buildData(
  [
    buildTrackedProject({ name: '论文 📚 أطروحة', isFocus: true }, [
      { amount: 5, date: MONDAY, note: 'Line 1\r\n"Line" 2' },
      { amount: -2, date: TUESDAY },
    ]),
    buildTrackedProject({ status: 'completed', completedDate: TUESDAY }, [{ amount: 50 }]),
  ],
  { accent: 'mint' },
);
const text = serializeBackup(data, EXPORTED_AT);
const document = JSON.parse(text);
const expectedResult = { ok: true, value: { data, exportedAt: EXPORTED_AT } };

function createRefusal(cause: string) {
  return { ok: false, message: expect.stringContaining(cause) };
}

function serializeProjects(...projects: TrackedProject[]): string {
  return serializeBackup(buildData(projects), EXPORTED_AT);
}

function serializeWithFields(fields: Record<string, unknown>): string {
  return JSON.stringify({ ...document, ...fields });
}

describe('serializeBackup', () => {
  it('leaves out scheduled notifications', () => {
    const projectId = getFirstProject(data).project.id;
    const notification = {
      projectId,
      notificationId: 'a',
      fireAt: EXPORTED_AT,
      kind: 'risk',
    } as const;
    expect(serializeBackup({ ...data, notifications: [notification] }, EXPORTED_AT)).toBe(text);
  });
});

describe('parseBackup', () => {
  it.each([
    ['as exported', text],
    ['with a byte-order mark', `\uFEFF${text}`],
    ['with CRLF line endings', `${JSON.stringify(document, null, 2)}\n`.replaceAll('\n', '\r\n')],
    ['indented with tabs', JSON.stringify(document, null, '\t')],
    [
      'with its keys in another order',
      JSON.stringify(Object.fromEntries(Object.entries(document).reverse())),
    ],
    [
      'with its entries in another order',
      serializeWithFields({ entries: [...document.entries].reverse() }),
    ],
  ])('restores a backup %s', (_, backupText) => {
    expect(parseBackup(backupText)).toEqual(expectedResult);
  });

  it('keeps the order of entries that were created in the same millisecond', () => {
    const tracked = buildTrackedProject({}, [{ amount: 3 }, { amount: -1 }, { amount: 2 }]);
    expect(parseBackup(serializeProjects(tracked))).toMatchObject({
      value: { data: { projects: [tracked] } },
    });
  });

  const { project, entries } = buildTrackedProject({}, [{ amount: 1 }]);
  const focusProjects = [
    buildTrackedProject({ isFocus: true }),
    buildTrackedProject({ isFocus: true }),
  ];

  it.each([
    ['an empty file', '', 'incomplete or damaged'],
    ['a truncated backup', text.slice(0, -40), 'incomplete or damaged'],
    ['JSON from another app', '{"schemaVersion":7,"habits":[]}', 'not a Countback backup'],
    ['the CSV export', serializeEntriesCsv(data), 'not a Countback backup'],
    ['a newer schemaVersion', '{"format":"countback-backup","schemaVersion":2}', 'update the app'],
    ['a missing list', serializeWithFields({ entries: undefined }), 'The file has no entries.'],
    [
      'a lost entry',
      serializeWithFields({ entries: document.entries.slice(0, -1) }),
      'should hold 3 entries but holds 2',
    ],
    [
      'an invalid setting',
      serializeWithFields({ settings: { ...data.settings, accent: 'red' } }),
      'The settings section has an invalid accent ("red").',
    ],
    [
      'totalAmount: 0',
      serializeProjects(buildTrackedProject({ totalAmount: 0 })),
      'The project “Essay” has an invalid totalAmount (0).',
    ],
    [
      'a blank name',
      serializeProjects(buildTrackedProject({ name: ' ' })),
      'Project 1 has an invalid name',
    ],
    [
      'an impossible date',
      serializeProjects(buildTrackedProject({}, [{ amount: 1, date: '2027-02-30' }])),
      'Entry 1 has an invalid date ("2027-02-30").',
    ],
    [
      'an entry whose project is missing',
      serializeProjects({ project: buildProject(), entries }),
      'belongs to a missing project',
    ],
    [
      'a repeated project id',
      serializeProjects({ project, entries }, { project, entries: [] }),
      'Two projects have the same id.',
    ],
    [
      'a repeated entry id',
      serializeProjects({ project, entries: [...entries, ...entries] }),
      'Two entries have the same id.',
    ],
    [
      'two focus projects',
      serializeProjects(...focusProjects),
      'More than one project is the focus',
    ],
    [
      'an archived focus project',
      serializeProjects(buildTrackedProject({ isFocus: true, status: 'archived' })),
      'although it is archived',
    ],
    [
      'a completed project without its date',
      serializeProjects(buildTrackedProject({ status: 'completed' })),
      'no completion date',
    ],
    [
      'more done than the total',
      serializeProjects(buildTrackedProject({ initialDone: 1 }, [{ amount: 50 }])),
      'has 51 done',
    ],
    [
      'less than nothing done',
      serializeProjects(buildTrackedProject({}, [{ amount: -1 }])),
      'has -1 done',
    ],
    [
      'an initial amount above the total',
      serializeProjects(buildTrackedProject({ initialDone: 60 }, [{ amount: -20 }])),
      'has 60 done',
    ],
  ])('refuses %s and names the cause', (_, backupText, cause) => {
    expect(parseBackup(backupText)).toEqual(createRefusal(cause));
  });
});

describe('readBackupFile', () => {
  it('reads a file at the size limit', async () => {
    const file = { byteCount: MAX_BACKUP_BYTES, readText: async () => text };
    expect(await readBackupFile(file)).toEqual(expectedResult);
  });

  it('refuses an oversized file without reading it', async () => {
    const file = { byteCount: MAX_BACKUP_BYTES + 1, readText: jest.fn() };
    expect(await readBackupFile(file)).toEqual(createRefusal('100 MB'));
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const file = { byteCount: 1, readText: () => Promise.reject(new Error('Not UTF-8')) };
    expect(await readBackupFile(file)).toEqual(createRefusal('could not be read'));
  });
});
