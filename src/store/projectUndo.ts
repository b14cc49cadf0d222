import type { AppData } from '../domain/appData';
import { revertProjects } from '../domain/projects';
import { createSuccess } from '../domain/result';
import type { Toast } from './state';
import type { Change, StoreCore } from './storeCore';

/** A toast action that takes back what `change` did to projects. */
export function createUndoAction(
  core: StoreCore,
  change: Change<{ previousData: AppData }>,
): Toast['action'] {
  async function undoChange(): Promise<void> {
    const result = await core.runChange((data) => {
      const reverted = revertProjects(data, change.previousData, change.data);
      return reverted.ok ? createSuccess({ data: reverted.value }) : reverted;
    });
    if (result.ok) core.showToast({ tone: 'info', message: 'Undone' });
  }
  return { label: 'Undo', onPress: undoChange };
}
