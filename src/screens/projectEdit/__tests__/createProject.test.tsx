import { screen } from '@testing-library/react-native';

import { MONDAY } from '../../../../test/factories';
import { fillNewProject } from '../../../../test/projectForm';
import {
  enterText,
  expectAlert,
  expectHeading,
  expectNoText,
  expectText,
  press,
  renderApp,
} from '../../../../test/renderApp';
import { readStoredProjects } from '../../../../test/storedData';

describe('inline errors', () => {
  it('name each missing field, and nothing is saved', async () => {
    const { keyValueStore } = await renderApp();
    await press('Create your first project');
    await press('Save project');
    ['Give the project a name.', /whole number/, 'Choose a date.'].forEach(expectAlert);
    expect(keyValueStore.values.size).toBe(0);
  });

  it('refuse a name of only spaces, and clear as it is corrected', async () => {
    await renderApp();
    await fillNewProject({ name: '   ' });
    await press('Save project');
    expectAlert('Give the project a name.');
    await enterText('Name', 'Essay');
    expectNoText('Give the project a name.');
  });

  it('ask for a whole number in place of a total of 2.5', async () => {
    await renderApp();
    await fillNewProject({ total: '2.5' });
    await press('Save project');
    expectAlert('Enter a whole number.');
  });
});

it('updates the daily target as the form changes', async () => {
  await renderApp();
  await fillNewProject();
  expectText('10 pages a day');
  await press('Wednesday off', 'checkbox');
  expectText('13 pages a day');
  await press('More buffer days');
  expectText('17 pages a day');
  await enterText('Total', '60 000');
  await press('words', 'radio');
  expectText('20,000 words a day');
});

it('saves every field', async () => {
  const { keyValueStore } = await renderApp();
  await fillNewProject();
  await enterText('Unit', 'slides');
  await enterText('Already done', '5');
  await enterText('Daily limit', '20');
  await press('Tuesday off', 'checkbox');
  await press('More buffer days');
  await press('High', 'radio');
  await press('Daily reminder', 'switch');
  await press('Save project');
  expect(await readStoredProjects(keyValueStore)).toMatchObject([
    {
      name: 'Essay',
      unit: 'slides',
      totalAmount: 50,
      initialDone: 5,
      startDate: MONDAY,
      deadline: '2027-01-15',
      weeklyOff: [2],
      bufferDays: 1,
      dailyCap: 20,
      priority: 'high',
      isFocus: true,
      reminderEnabled: true,
      reminderTime: '19:00',
    },
  ]);
});

it.each([
  ['emoji', '📚'.repeat(60)],
  ['Arabic', 'رسالة الماجستير في الأدب العربي الحديث'],
  ['Chinese', '毕业论文：现代汉语语法研究'],
])('shows a name in %s whole, on Detail and then on Home', async (_, name) => {
  await renderApp();
  await fillNewProject({ name });
  await press('Save project');
  expect(screen.getByRole('heading', { name })).not.toHaveProp('numberOfLines');
  await press('Back');
  expect(screen.getByText(name)).not.toHaveProp('numberOfLines');
});

it('does not offer today as the deadline of a new project', async () => {
  await renderApp();
  await press('Create your first project');
  await press(/^Deadline: /);
  expect(screen.getByLabelText('Monday, January 11')).toBeDisabled();
  expect(screen.getByLabelText('Tuesday, January 12')).toBeEnabled();
});

it('keeps the form open with its values when the write fails', async () => {
  const { keyValueStore } = await renderApp();
  await fillNewProject();
  keyValueStore.setWritesFailing(true);
  await press('Save project');
  expectAlert(/Couldn’t save/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Essay');
});

describe('leaving', () => {
  async function openForm() {
    await renderApp();
    await press('Create your first project');
  }

  it('asks nothing when the form is untouched', async () => {
    await openForm();
    await press('Close');
    expectHeading('Today');
  });

  it('keeps the typed text on "Keep editing"', async () => {
    await openForm();
    await enterText('Name', 'Essay');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Essay');
  });

  it('returns to Home on "Discard"', async () => {
    await openForm();
    await enterText('Name', 'Essay');
    await press('Close');
    await press('Discard');
    expectText('Create your first project');
  });
});
