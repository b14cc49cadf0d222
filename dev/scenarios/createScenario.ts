import type { TrackedProject } from '../../src/domain/appData';
import { buildData } from '../../test/factories';
import { SAMPLE_NOW } from './sampleProjects';
import type { Scenario, Step } from './types';

export type ProjectFactory = () => TrackedProject;

/** A scenario at `SAMPLE_NOW`. Its first project has the focus, if it is active. */
export function createScenario(
  projectFactories: readonly ProjectFactory[],
  ...steps: (Step | readonly Step[])[]
): Scenario {
  function createProject(factory: ProjectFactory, index: number): TrackedProject {
    const { project, entries } = factory();
    const isFocus = index === 0 && project.status === 'active';
    return { project: { ...project, isFocus }, entries };
  }

  return {
    now: SAMPLE_NOW,
    createData: () => buildData(projectFactories.map(createProject)),
    steps: steps.flat(),
  };
}
