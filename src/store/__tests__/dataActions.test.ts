import { buildData, buildTrackedProject, MONDAY, TUESDAY } from '../../../test/factories';
import { readStoredData } from '../../../test/storedData';
import { parseBackup } from '../../storage/backup';
import { flushTasks, launchStore } from './launchStore';

const tracked = buildTrackedProject();
const projectId = tracked.project.id;
const data = buildData([tracked]);

/** A store that has logged +5 and gone to the background. */
async function launchWithBackup() {
  const store = await launchStore({ data });
  await store.actions.logAmount(projectId, 5);
  await store.sendAppState('background');
  return store;
}

describe('the automatic backup', () => {
  it('is written on going to the background after a change', async () => {
    const { services, getData } = await launchWithBackup();
    expect(parseBackup(services.files.automaticBackup ?? '')).toMatchObject({
      value: { data: getData() },
    });
  });

  it('includes a tap that is still being written', async () => {
    const { actions, services, sendAppState } = await launchStore({ data });
    void actions.logAmount(projectId, 5);
    await sendAppState('background');
    expect(JSON.parse(services.files.automaticBackup ?? '').entryCount).toBe(1);
  });

  it('is written again after a relaunch, in case the system purged it', async () => {
    const { services } = await launchWithBackup();
    services.files.automaticBackup = null;
    await (await launchStore({ services })).sendAppState('background');
    expect(services.files.automaticBackup).not.toBeNull();
  });

  it('is not written on a fresh install', async () => {
    const { services, sendAppState } = await launchStore();
    await sendAppState('background');
    expect(services.files.automaticBackup).toBeNull();
  });

  it('is not written again without a change', async () => {
    const { services, resumeAt, sendAppState } = await launchWithBackup();
    const expected = services.files.automaticBackup;
    await resumeAt(`${TUESDAY}T09:00`);
    await sendAppState('background');
    expect(services.files.automaticBackup).toBe(expected);
  });

  it('is retried after a failed write, which shows an error', async () => {
    const { actions, services, sendAppState, getToast } = await launchStore({ data });
    await actions.logAmount(projectId, 5);
    services.files.setFailing(true);
    await sendAppState('background');
    expect(getToast()?.tone).toBe('error');
    services.files.setFailing(false);
    await sendAppState('background');
    expect(services.files.automaticBackup).not.toBeNull();
  });
});

describe('a blocked launch', () => {
  it('changes neither the corrupt data nor the automatic backup', async () => {
    const { services } = await launchWithBackup();
    services.keyValueStore.corruptValues();
    const expected = [new Map(services.keyValueStore.values), services.files.automaticBackup];
    const store = await launchStore({ services });
    await store.actions.updateSettings({ themeMode: 'dark' });
    await store.sendAppState('background');
    await store.sendAppState('foreground');
    expect([services.keyValueStore.values, services.files.automaticBackup]).toEqual(expected);
  });

  it('loads nothing of corrupt data', async () => {
    const { services } = await launchStore({ data });
    services.keyValueStore.corruptValues();
    const { getState } = await launchStore({ services });
    expect(getState()).toMatchObject({ launch: { problem: 'corrupt' }, data: { projects: [] } });
  });

  it('does not offer a damaged automatic backup', async () => {
    const { services } = await launchWithBackup();
    services.keyValueStore.values.clear();
    services.files.automaticBackup = '{"format":"countback-backup"';
    const { getState } = await launchStore({ services });
    expect(getState().launch).toMatchObject({ problem: 'missing', automaticBackup: null });
  });

  it('does not take an empty store for a fresh install when the backup is unreadable', async () => {
    const { services } = await launchWithBackup();
    services.keyValueStore.values.clear();
    services.files.setFailing(true);
    const { getState } = await launchStore({ services });
    expect(getState().launch).toMatchObject({ problem: 'missing' });
  });

  it('reports corrupt data as corrupt when the backup is unreadable', async () => {
    const { services } = await launchWithBackup();
    services.keyValueStore.corruptValues();
    services.files.setFailing(true);
    const { getState } = await launchStore({ services });
    expect(getState().launch).toMatchObject({ problem: 'corrupt', automaticBackup: null });
  });
});

describe('deleting all data', () => {
  it('leaves no stored key, automatic backup or temporary file', async () => {
    const { actions, services, sendAppState } = await launchWithBackup();
    await actions.exportBackup();
    await actions.deleteAllData();
    await sendAppState('background');
    expect(services.keyValueStore.values.size).toBe(0);
    expect(services.files).toMatchObject({ automaticBackup: null, temporaryFileCount: 0 });
  });

  it('makes the next launch a fresh start', async () => {
    const { actions, services } = await launchWithBackup();
    await actions.deleteAllData();
    const { getState } = await launchStore({ services });
    expect(getState()).toMatchObject({ launch: { status: 'ready' }, data: buildData() });
  });

  it('keeps the stored data when the automatic backup cannot be deleted', async () => {
    const { actions, services, getData, getToast } = await launchWithBackup();
    services.files.setFailing(true);
    await actions.deleteAllData();
    expect(getToast()?.tone).toBe('error');
    expect(getData().projects).toHaveLength(1);
    expect(await readStoredData(services.keyValueStore)).toEqual(getData());
  });

  it('writes the automatic backup again when the stored data could not be deleted', async () => {
    const { actions, services, sendAppState } = await launchWithBackup();
    services.keyValueStore.setWritesFailing(true);
    await actions.deleteAllData();
    await sendAppState('background');
    expect(services.files.automaticBackup).not.toBeNull();
  });
});

describe('files', () => {
  it('exports a backup and a CSV file named after the date', async () => {
    const { actions, services } = await launchStore({ data });
    await actions.exportBackup();
    await actions.exportEntries();
    expect(services.files.sharedFiles.map(({ name }) => name)).toEqual([
      `countback-backup-${MONDAY}.json`,
      `countback-entries-${MONDAY}.csv`,
    ]);
  });

  it('reports a failed export', async () => {
    const { actions, services, getToast } = await launchStore({ data });
    services.files.setFailing(true);
    await actions.exportBackup();
    expect(getToast()?.tone).toBe('error');
  });

  it('reports a file that cannot be opened', async () => {
    const { actions, services } = await launchStore();
    services.files.setFailing(true);
    expect(await actions.pickBackup()).toMatchObject({ ok: false });
  });

  it('keeps the data when a restore cannot be written', async () => {
    const { actions, services, getData, getToast } = await launchStore({ data });
    services.keyValueStore.setWritesFailing(true);
    await actions.restoreBackup({ data: buildData(), exportedAt: `${MONDAY}T08:00:00.000Z` });
    await flushTasks();
    expect(getData()).toEqual(data);
    expect(getToast()?.tone).toBe('error');
  });
});
