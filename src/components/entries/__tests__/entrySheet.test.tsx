import { fireEvent, screen } from '@testing-library/react-native';

import { buildTrackedProject, MONDAY, TUESDAY, WEDNESDAY } from '../../../../test/factories';
import {
  advanceTime,
  enterText,
  expectAlert,
  expectHeading,
  expectNoText,
  getEntryRow,
  getTopLayer,
  press,
  renderDetail,
  renderHome,
} from '../../../../test/renderApp';
import { readStoredEntries } from '../../../../test/storedData';
import type { Project } from '../../../domain/schemas';

/** Opens the sheet on Wednesday for 50 pages with 20 done, which is 10 a day. */
async function openNewEntry(overrides: Partial<Project> = {}) {
  const services = await renderHome({ initialDone: 20, ...overrides }, [], `${WEDNESDAY}T09:00`);
  await press('Custom amount, Essay');
  return { ...services, readEntries: () => readStoredEntries(services.keyValueStore) };
}

describe('a new entry', () => {
  it.each([
    ['Add', '7', 7],
    ['Subtract', '7', -7],
    ['Set progress', '32', 12],
  ])('in the mode %s stores %s as %i, dated today', async (mode, text, amount) => {
    const { readEntries } = await openNewEntry();
    await press(mode, 'radio');
    await enterText('Amount', text);
    await press('Save');
    expect(await readEntries()).toMatchObject([{ amount, date: WEDNESDAY, note: null }]);
  });

  it('opens in Set progress once that was used to log', async () => {
    await openNewEntry();
    await press('Set progress', 'radio');
    await enterText('Amount', '32');
    await press('Save');
    await press('Custom amount, Essay');
    expect(getTopLayer().getByRole('radio', { name: 'Set progress' })).toBeChecked();
  });

  it('shows the position that was typed when the newest entry is edited', async () => {
    await renderDetail([
      buildTrackedProject({ entryMode: 'set' }, [{ amount: 4 }, { amount: 14 }]),
    ]);
    fireEvent.press(getEntryRow());
    await advanceTime();
    expect(getTopLayer().getByLabelText('Amount')).toHaveDisplayValue('18');
  });

  it('sets progress from the current amount after an Undo beneath the sheet', async () => {
    const { keyValueStore } = await renderHome();
    await press('+5 pages, Essay');
    await press('Custom amount, Essay');
    await press('Undo');
    await press('Set progress', 'radio');
    await enterText('Amount', '20');
    await press('Save');
    expect(await readStoredEntries(keyValueStore)).toMatchObject([{ amount: 20 }]);
  });

  it.each([
    ['60 000', 60_000],
    ['60,000', 60_000],
    ['60.000', 60_000],
    ['۱۲۳', 123],
  ])('stores the amount %s as %i', async (text, amount) => {
    const { readEntries } = await openNewEntry({ totalAmount: 100_000 });
    await enterText('Amount', text);
    await press('Save');
    expect(await readEntries()).toMatchObject([{ amount }]);
  });

  it.each(['2.5', '1,5', '1e3', '12abc', ''])(
    'asks for a whole number in place of "%s"',
    async (text) => {
      const { readEntries } = await openNewEntry();
      await enterText('Amount', text);
      await press('Save');
      expectAlert('Enter a whole number.');
      expect(await readEntries()).toEqual([]);
    },
  );

  it('closes with a toast that gives the new daily target', async () => {
    await openNewEntry();
    await enterText('Amount', '6');
    await press('Yesterday', 'radio');
    await press('Save');
    expectNoText('Log progress');
    expectAlert(/Daily target: 8 pages/);
  });

  it('takes an earlier date from the calendar, but no future one', async () => {
    const { readEntries } = await openNewEntry();
    await enterText('Amount', '6');
    await press('Pick date', 'radio');
    expect(screen.getByLabelText('Thursday, January 14')).toBeDisabled();
    await press('Monday, January 11', 'radio');
    await press('Save');
    expect(await readEntries()).toMatchObject([{ amount: 6, date: MONDAY }]);
  });

  it('limits the note to 100 characters', async () => {
    const { readEntries } = await openNewEntry();
    await enterText('Amount', '6');
    await enterText('Note', 'n'.repeat(101));
    await press('Save');
    expectAlert(/100 characters/);
    await enterText('Note', 'n'.repeat(100));
    await press('Save');
    expect(await readEntries()).toMatchObject([{ note: 'n'.repeat(100) }]);
  });

  it('is saved once on a double tap', async () => {
    const { readEntries } = await openNewEntry();
    await enterText('Amount', '6');
    const button = getTopLayer().getByRole('button', { name: 'Save' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    expect(await readEntries()).toHaveLength(1);
  });

  it('stays open under the error toast when the write fails', async () => {
    const { keyValueStore } = await openNewEntry();
    keyValueStore.setWritesFailing(true);
    await enterText('Amount', '6');
    await press('Save');
    expectAlert(/Couldn’t save/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('6');
  });

  it('is discarded only after a question', async () => {
    const { readEntries } = await openNewEntry();
    await enterText('Note', 'Chapter 2');
    await press('Close');
    expectHeading('Discard your changes?');
    await press('Discard');
    expectNoText('Log progress');
    expect(await readEntries()).toEqual([]);
  });
});

describe('an existing entry', () => {
  const tracked = buildTrackedProject({ initialDone: 10 }, [{ amount: -3, note: 'Miscount' }]);

  async function openEntry() {
    const services = await renderDetail([tracked], `${TUESDAY}T09:00`);
    fireEvent.press(getEntryRow());
    await advanceTime();
    return services;
  }

  it('opens with its values', async () => {
    await openEntry();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Miscount');
    const checkedRadios = getTopLayer().getAllByRole('radio', { checked: true });
    expect(checkedRadios[0]).toHaveTextContent(/Subtract/);
    expect(checkedRadios[1]).toHaveTextContent(/Yesterday/);
  });

  it('keeps its id when edited', async () => {
    const { keyValueStore } = await openEntry();
    await enterText('Amount', '4');
    await press('Save');
    expect(await readStoredEntries(keyValueStore)).toEqual([{ ...tracked.entries[0], amount: -4 }]);
  });

  it('is deleted from the sheet, with undo', async () => {
    const { keyValueStore } = await openEntry();
    await press('Delete');
    expect(await readStoredEntries(keyValueStore)).toEqual([]);
    await press('Undo');
    expect(await readStoredEntries(keyValueStore)).toEqual(tracked.entries);
  });
});
