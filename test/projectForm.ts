import { enterText, press } from './renderApp';

/** Chooses the deadline by its day's accessibility label, such as `Friday, January 15`. */
export async function chooseDeadline(dayLabel: string): Promise<void> {
  await press(/^Deadline: /);
  await press(dayLabel, 'radio');
}

/** From the empty Home screen, fills in the three fields that a new project needs. */
export async function fillNewProject({
  name = 'Essay',
  total = '50',
  deadline = 'Friday, January 15',
} = {}): Promise<void> {
  await press('Create your first project');
  await enterText('Name', name);
  await enterText('Total', total);
  await chooseDeadline(deadline);
}
