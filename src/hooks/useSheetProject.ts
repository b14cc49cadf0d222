import { useState } from 'react';

import { useOverlayLayer } from '../contexts/OverlayContext';
import type { TrackedProject } from '../domain/appData';
import type { Result } from '../domain/result';
import { useTrackedProject } from './useTrackedProject';

/** Runs a store action, and closes the sheet if it succeeds. */
export type SaveAndClose = <T>(save: () => Promise<Result<T>>) => Promise<Result<T>>;

/**
 * The project that a sheet works on. It follows the store, because Undo can change it beneath the
 * sheet, but not from `saveAndClose` on: a closing sheet would preview its own change a second time.
 */
export function useSheetProject(projectId: string): {
  tracked: TrackedProject;
  saveAndClose: SaveAndClose;
} {
  const { close } = useOverlayLayer();
  const current = useTrackedProject(projectId);
  const [beforeSave, setBeforeSave] = useState<TrackedProject>();
  const tracked = beforeSave ?? current;
  if (!tracked) throw new Error(`No project has projectId ${projectId}.`);

  const saveAndClose: SaveAndClose = async (save) => {
    setBeforeSave(tracked);
    const result = await save();
    if (result.ok) close();
    else setBeforeSave(undefined);
    return result;
  };
  return { tracked, saveAndClose };
}
