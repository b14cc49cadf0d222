import { type AppData, countEntries, type TrackedProject } from '../domain/appData';
import { serializeManifest } from './manifest';
import { type Page, paginateEntries } from './pages';
import type { RecordId } from './records';

export interface ProjectLayout {
  tracked: TrackedProject;
  recordId: RecordId;
  pages: readonly Page[];
  /** The project's item in the manifest, kept so that a commit never visits other projects' pages. */
  idList: string;
}

/** Which record holds each part of `data`. */
export interface Layout {
  data: AppData;
  settingsId: RecordId;
  notificationsId: RecordId;
  projects: readonly ProjectLayout[];
}

/** Queues `value` for writing and returns the id of its new record. */
export type AddRecord = (value: unknown) => RecordId;

export function createProjectLayout(
  tracked: TrackedProject,
  recordId: RecordId,
  pages: readonly Page[],
): ProjectLayout {
  const idList = [recordId].concat(pages.map((page) => page.id)).join(' ');
  return { tracked, recordId, pages, idList };
}

function updateProjectLayout(
  previous: ProjectLayout | undefined,
  tracked: TrackedProject,
  addRecord: AddRecord,
): ProjectLayout {
  if (previous?.tracked === tracked) return previous;
  const recordId =
    previous?.tracked.project === tracked.project ? previous.recordId : addRecord(tracked.project);
  const pages = paginateEntries(tracked.entries, previous?.pages ?? []).map(
    ({ id, entries, byteCount }) => ({ id: id ?? addRecord(entries), entries, byteCount }),
  );
  return createProjectLayout(tracked, recordId, pages);
}

function listIds(settingsId: RecordId, notificationsId: RecordId, projects: ProjectLayout[]) {
  return [settingsId, notificationsId].concat(projects.flatMap(({ idList }) => idList.split(' ')));
}

/**
 * Lays out `data`, calling `addRecord` for each part that is not the same object as in `previous`.
 * `supersededIds` are the records of `previous` that the new layout no longer uses.
 */
export function updateLayout(
  previous: Layout | null,
  data: AppData,
  addRecord: AddRecord,
): { layout: Layout; supersededIds: RecordId[] } {
  const settingsId =
    previous?.data.settings === data.settings ? previous.settingsId : addRecord(data.settings);
  const notificationsId =
    previous?.data.notifications === data.notifications
      ? previous.notificationsId
      : addRecord(data.notifications);

  // Projects that changed, moved or were deleted. All others are reused without a lookup.
  const previousProjects = previous?.projects ?? [];
  const changedLayouts = previousProjects.filter(
    ({ tracked }, index) => tracked !== data.projects[index],
  );
  const changedLayoutsById = new Map(
    changedLayouts.map((layout) => [layout.tracked.project.id, layout]),
  );
  const updated: ProjectLayout[] = [];
  const projects = data.projects.map((tracked, index) => {
    const previousProject = previousProjects[index];
    if (previousProject?.tracked === tracked) return previousProject;
    const layout = updateProjectLayout(
      changedLayoutsById.get(tracked.project.id),
      tracked,
      addRecord,
    );
    updated.push(layout);
    return layout;
  });

  const usedIds = new Set(listIds(settingsId, notificationsId, updated));
  const previousIds = previous
    ? listIds(previous.settingsId, previous.notificationsId, changedLayouts)
    : [];
  return {
    layout: { data, settingsId, notificationsId, projects },
    supersededIds: previousIds.filter((id) => !usedIds.has(id)),
  };
}

export function serializeLayoutManifest(layout: Layout): string {
  return serializeManifest({
    settings: layout.settingsId,
    notifications: layout.notificationsId,
    projects: layout.projects.map(({ idList }) => idList),
    projectCount: layout.projects.length,
    entryCount: countEntries(layout.data),
  });
}
