import * as fc from 'fast-check';

import {
  assertAsyncProperty,
  createDateArbitrary,
  daysOffArbitrary,
  scenarioArbitrary,
} from '../../../test/arbitraries';
import { buildData } from '../../../test/factories';
import { readStoredData } from '../../../test/storedData';
import type { TrackedProject } from '../../domain/appData';
import { addDays } from '../../domain/calendar';
import { listRecoveryOptions } from '../../domain/recovery';
import { ACCENT_NAMES, PRIORITIES } from '../../domain/schemas';
import { flushTasks, launchStore, type TestStore } from './launchStore';

/** One user action. A refused one is part of the sequence too. */
interface Step {
  /** Printed in a counterexample. */
  description: string;
  run(store: TestStore): unknown;
}

function createStep<Input>(
  name: string,
  inputs: fc.Arbitrary<Input>,
  run: (store: TestStore, input: Input) => unknown,
): fc.Arbitrary<Step> {
  return inputs.map((input) => ({
    description: `${name} ${JSON.stringify(input)}`,
    run: (store) => run(store, input),
  }));
}

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** A step on one of the projects that exist when it runs. */
function createProjectStep<Input>(
  name: string,
  inputs: fc.Arbitrary<Input>,
  run: (store: TestStore, tracked: TrackedProject, input: Input) => unknown,
): fc.Arbitrary<Step> {
  return createStep(name, fc.tuple(fc.nat(9), inputs), (store, [index, input]) => {
    const tracked = pickItem(store.getData().projects, index);
    return tracked && run(store, tracked, input);
  });
}

const formArbitrary = fc
  .record({
    name: fc.string({ unit: 'binary', minLength: 1, maxLength: 8 }),
    totalAmount: fc.integer({ min: 20, max: 90 }).map(String),
    done: fc.nat(25).map(String),
    startDate: createDateArbitrary(-5, 5),
    deadline: createDateArbitrary(6, 40),
    bufferDays: fc.nat(2),
    dailyCap: fc.constantFrom('', '2', '10'),
    priority: fc.constantFrom(...PRIORITIES),
    isFocus: fc.boolean(),
    reminderEnabled: fc.boolean(),
    daysOff: daysOffArbitrary,
  })
  .map(({ daysOff, ...values }) => ({ ...values, ...daysOff, sharedOffDates: daysOff.offDates }));

const draftArbitrary = fc.record({
  amount: fc.integer({ min: -15, max: 30 }),
  date: createDateArbitrary(-4, 2),
  note: fc.option(fc.string({ unit: 'binary', maxLength: 6 })),
});

const creationArbitrary = createStep('create', formArbitrary, (store, values) =>
  store.createProject(values),
);

const stepArbitrary = fc.oneof(
  creationArbitrary,
  createProjectStep('edit', formArbitrary, (store, { project }, values) =>
    store.editProject(project.id, values),
  ),
  createProjectStep('quick log', fc.constantFrom(1, 5), ({ actions }, { project }, amount) =>
    actions.logAmount(project.id, amount),
  ),
  createProjectStep('log', draftArbitrary, ({ actions }, { project }, draft) =>
    actions.logEntry(project.id, draft),
  ),
  createProjectStep(
    'edit entry',
    draftArbitrary,
    ({ actions }, { entries: [entry] }, draft) => entry && actions.editEntry(entry, draft),
  ),
  createProjectStep('delete entry', fc.nat(9), ({ actions }, { entries }, index) => {
    const entry = pickItem(entries, index);
    return entry && actions.deleteEntry(entry);
  }),
  createProjectStep(
    'set status',
    fc.constantFrom('active', 'completed', 'archived'),
    ({ actions }, { project }, status) => actions.setProjectStatus(project.id, status),
  ),
  createProjectStep(
    'change project',
    fc.constantFrom('focusProject', 'deleteProject', 'logRestOfToday'),
    ({ actions }, { project }, actionName) => actions[actionName](project.id),
  ),
  createProjectStep('take day off', createDateArbitrary(0, 9), ({ actions }, { project }, date) =>
    actions.takeDayOff(project.id, date, true),
  ),
  createProjectStep('recover', fc.nat(2), ({ actions, getState }, tracked, index) => {
    const option = pickItem(listRecoveryOptions(tracked, getState().today), index);
    return option && actions.applyRecovery(tracked.project.id, option.change);
  }),
  createStep('set accent', fc.constantFrom(...ACCENT_NAMES), ({ actions }, accent) =>
    actions.updateSettings({ accent }),
  ),
  createStep('undo', fc.constant(null), ({ getToast }) => getToast()?.action?.onPress()),
  createStep('change day', fc.integer({ min: -1, max: 4 }), (store, dayCount) =>
    store.resumeAt(`${addDays(store.getState().today, dayCount)}T12:00`),
  ),
  createStep('fail a write', fc.nat(4), ({ services }, stepCount) =>
    services.keyValueStore.scheduleFault(stepCount, 'rejected'),
  ),
);

const sequenceArbitrary = fc
  .tuple(creationArbitrary, fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }))
  .map(([creation, steps]) => [creation, ...steps]);

async function runSequence(steps: readonly Step[]): Promise<TestStore> {
  const store = await launchStore({ data: buildData() });
  store.services.notifier.permission = 'granted';
  for (const step of steps) {
    await step.run(store);
    await flushTasks();
  }
  store.services.keyValueStore.relaunch();
  return store;
}

it('loads the same data after any sequence of actions', () =>
  assertAsyncProperty(sequenceArbitrary, async (steps) => {
    const { services, getData } = await runSequence(steps);
    expect(await readStoredData(services.keyValueStore)).toEqual(getData());
  }));

it('gives the same data on a new phone after any actions, a relaunch, export and restore', () =>
  assertAsyncProperty(sequenceArbitrary, async (steps) => {
    const { services, getData } = await runSequence(steps);
    const { projects, settings } = getData();
    await (await launchStore({ services })).actions.exportBackup();

    const newPhone = await launchStore();
    newPhone.services.files.setPickedText(services.files.sharedFiles[0]!.text);
    const backup = await newPhone.actions.pickBackup();
    if (!backup?.ok) throw new Error(`The backup was refused: ${backup?.message}`);
    await newPhone.actions.restoreBackup(backup.value);
    expect(newPhone.getData()).toMatchObject({ projects, settings });
  }));

it('has the reminders and widget of a fresh launch after any sequence of actions', () =>
  assertAsyncProperty(sequenceArbitrary, async (steps) => {
    const { services } = await runSequence(steps);
    const describeDevice = () => ({
      reminders: services.notifier.pending
        .map(
          ({ projectId, fireAt, body }) =>
            `${projectId} ${fireAt.toISOString()} ${parseInt(body, 10)}`,
        )
        .sort(),
      widget: { ...services.widgetPublisher.snapshot, generatedAt: null },
    });
    const expected = describeDevice();
    await launchStore({ services, now: new Date().toISOString() });
    expect(describeDevice()).toEqual(expected);
  }));

describe('any offered recovery option', () => {
  const offerArbitrary = scenarioArbitrary
    .map((scenario) => ({
      ...scenario,
      options: listRecoveryOptions(scenario.tracked, scenario.today),
    }))
    .filter(({ options }) => options.length > 0);

  it('gives exactly the previewed plan, and undo restores the project', () =>
    assertAsyncProperty(offerArbitrary, async ({ tracked, today, options }) => {
      const projectId = tracked.project.id;
      const store = await launchStore({ data: buildData([tracked]), now: `${today}T13:00` });
      for (const { change, plan } of options) {
        await store.actions.applyRecovery(projectId, change);
        expect(store.getPlan(projectId)).toEqual(plan);
        await store.pressToastAction();
        expect(store.getTracked(projectId)).toEqual(tracked);
      }
    }));
});
