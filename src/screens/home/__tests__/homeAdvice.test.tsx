import { MONDAY, THURSDAY, WEDNESDAY } from '../../../../test/factories';
import {
  expectAlert,
  expectNoText,
  expectText,
  press,
  renderHome,
} from '../../../../test/renderApp';

const SATURDAY_MORNING = '2027-01-16T09:00';

it('does not call a finished project overdue', async () => {
  await renderHome({}, [{ amount: 50 }], SATURDAY_MORNING);
  expectNoText(/overdue/i);
});

it('gives an overdue project a new deadline from its card', async () => {
  await renderHome({}, [{ amount: 40 }], SATURDAY_MORNING);
  await press('Set a new deadline, Essay');
  await press('Wednesday, January 20', 'radio');
  expectAlert(/2 pages a day/);
});

it('reassures a user who meets a new plan while earlier days lower the pace', async () => {
  const entries = [
    { date: MONDAY, amount: 2 },
    { date: WEDNESDAY, amount: 16 },
  ];
  await renderHome({ baselineDate: WEDNESDAY }, entries, `${THURSDAY}T09:00`);
  expectText(/You are on plan/);
});

it('does not reassure a user who is behind the plan by less than one a day', async () => {
  await renderHome({ totalAmount: 21, deadline: '2027-01-30' }, [], `${WEDNESDAY}T09:00`);
  expectText(/Nothing logged lately/);
});
